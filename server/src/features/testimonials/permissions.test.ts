import { describe, expect, it } from 'vitest';

import { createChapterMembers, expireMember } from '../../../test/fixtures.js';
import { createTestimonialFixture, TESTIMONIAL_TEXT } from '../../../test/testimonialFixtures.js';
import { PRIVILEGE_ERROR, queryAsMember } from '../../../test/testServer.js';

const NEW_TEXT = `text = 'A different text of valid length'`;

function insertAs(member, { author, subject }, status) {
  return queryAsMember(
    member,
    'insert into testimonials (id, author_id, about_member_id, status, text) values (gen_random_uuid(), $1, $2, $3, $4)',
    [author.id, subject.id, status, status === 'requested' ? null : TESTIMONIAL_TEXT],
  );
}

function updateAs(member, { id }, assignment) {
  return queryAsMember(member, `update testimonials set ${assignment} where id = $1`, [id]);
}

async function createParties() {
  const [author, subject] = await createChapterMembers({}, {});
  return { author, subject };
}

describe('direct SQL on testimonials', () => {
  it.each([
    ['requested', 0],
    ['written', 0],
    ['hidden', 0],
    ['verified', 1],
  ])('shows a %s one to a leader who is not a party in %i rows', async (status, rowCount) => {
    const { president, testimonial } = await createTestimonialFixture(status);

    const { rows } = await queryAsMember(president, 'select id from testimonials where id = $1', [testimonial.id]);

    expect(rows).toHaveLength(rowCount);
  });

  it.each([
    ['subject', 'written'],
    ['subject', 'verified'],
    ['author', 'verified'],
    ['author', 'requested'],
  ])('refuses the %s inserting a %s one', async (party, status) => {
    const parties = await createParties();

    await expect(insertAs(parties[party], parties, status)).rejects.toMatchObject(PRIVILEGE_ERROR);
  });

  it.each([
    ['author', 'written'],
    ['subject', 'requested'],
  ])('refuses an expired %s inserting a %s one', async (party, status) => {
    const parties = await createParties();
    await expireMember(parties[party]);

    await expect(insertAs(parties[party], parties, status)).rejects.toMatchObject(PRIVILEGE_ERROR);
  });

  it.each([
    ['author', 'written', `status = 'verified'`],
    ['author', 'verified', `status = 'hidden'`],
    ['author', 'verified', NEW_TEXT],
    ['author', 'written', 'created_at = now()'],
    ['subject', 'written', NEW_TEXT],
    ['subject', 'written', 'deleted_at = now()'],
    ['subject', 'requested', `${NEW_TEXT}, status = 'verified'`],
  ])('refuses the %s of a %s one setting %s', async (party, status, assignment) => {
    const fixture = await createTestimonialFixture(status);

    await expect(updateAs(fixture[party], fixture.testimonial, assignment)).rejects.toMatchObject(PRIVILEGE_ERROR);
  });

  it.each([
    ['subject', `status = 'verified'`],
    ['author', NEW_TEXT],
  ])('refuses an expired %s setting %s', async (party, assignment) => {
    const fixture = await createTestimonialFixture();
    await expireMember(fixture[party]);

    await expect(updateAs(fixture[party], fixture.testimonial, assignment)).rejects.toMatchObject(PRIVILEGE_ERROR);
  });

  it('lets a leader who is not a party change no row', async () => {
    const { president, testimonial } = await createTestimonialFixture('verified');

    expect((await updateAs(president, testimonial, `status = 'hidden'`)).numAffectedRows).toBe(0n);
  });

  it('refuses a delete', async () => {
    const { author } = await createTestimonialFixture();

    await expect(queryAsMember(author, 'delete from testimonials')).rejects.toMatchObject(PRIVILEGE_ERROR);
  });
});
