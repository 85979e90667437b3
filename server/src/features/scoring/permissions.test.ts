import { describe, expect, it } from 'vitest';

import { createChapterMembers, createMember, grantPoints } from '../../../test/fixtures.js';
import { PRIVILEGE_ERROR, queryAsMember } from '../../../test/testServer.js';

const INSERT_EVENT = `
  insert into score_events (member_id, kind, source_id, points, rule_points, occurred_on)
  values (get_current_member_id(), 'induction', gen_random_uuid(), 25, 25, current_date)`;

describe.each(['member', 'president', 'superAdmin'])('direct SQL on points by a %s', (role) => {
  it.each([
    ['inserting a score event', INSERT_EVENT],
    ['changing a score event', 'update score_events set points = 999'],
    ['deleting a score event', 'delete from score_events'],
    ['changing their own total', 'update members set points = 999 where id = get_current_member_id()'],
  ])('refuses %s', async (_description, statement) => {
    await expect(queryAsMember(await createMember({ role }), statement)).rejects.toMatchObject(PRIVILEGE_ERROR);
  });

  it('shows no score event to which they are not a party', async () => {
    const [reader, other] = await createChapterMembers({ role }, {});
    await grantPoints(other, 10);

    expect((await queryAsMember(reader, 'select * from score_events')).rows).toEqual([]);
  });
});

describe.each(['member', 'president'])('direct SQL on rules and tiers by a %s', (role) => {
  it.each(['update scoring_rules set points = 999', 'delete from tiers'])(
    'changes no row with "%s"',
    async (statement) => {
      const result = await queryAsMember(await createMember({ role }), `${statement} returning *`);

      expect(result.rows).toEqual([]);
    },
  );

  it.each([`insert into tiers values ('Diamond', 5)`, 'update tiers set min_points = min_points * 2'])(
    'refuses "%s"',
    async (statement) => {
      await expect(queryAsMember(await createMember({ role }), statement)).rejects.toMatchObject(PRIVILEGE_ERROR);
    },
  );
});

describe('the constraints on tiers', () => {
  it.each([
    ['removing the tier at 0', 'delete from tiers where min_points = 0', /min_points = 0/],
    ['a repeated name', `insert into tiers values ('GOLD', 5)`, /tiers_unique_name/],
    ['a repeated threshold', `insert into tiers values ('Diamond', 200)`, /tiers_min_points_key/],
  ])('refuse %s', async (_description, statement, expected) => {
    await expect(queryAsMember(await createMember({ role: 'superAdmin' }), statement)).rejects.toThrow(expected);
  });
});
