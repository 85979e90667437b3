import { describe, expect, it } from 'vitest';

import { findTablesContaining } from '../../../test/databaseScan.js';
import { insertMember } from '../../../test/factories.js';
import { createMember, expireMember, getDateFromToday, grantPoints, updateMember } from '../../../test/fixtures.js';
import { dependencies, PRIVILEGE_ERROR, queryAsMember } from '../../../test/testServer.js';
import { runSystemTransaction } from '../../database/transactions.js';
import { reconcileSearchWordsJob } from './jobs.js';

const { pool } = dependencies;

async function countMatches(search) {
  const { api } = await createMember();
  const { body } = await api.get('/members').query({ scope: 'worldwide', search }).expect(200);
  return body.items.length;
}

describe('search entries', () => {
  it('follow a change of name', async () => {
    await updateMember(await createMember(), { fullName: 'Newly Renamed' });

    expect(await countMatches('renmaed')).toBe(1);
  });

  it('keep no word of an earlier name', async () => {
    await updateMember(await createMember({ fullName: 'Oldname Bhagwat' }), { fullName: 'Asha Bhagwat' });

    expect(await findTablesContaining('oldname')).toEqual([]);
  });

  it('keep no word of a revoked member', async () => {
    await updateMember(await createMember({ fullName: 'Departed Rao' }), { accessRevokedAt: new Date().toISOString() });

    expect(await findTablesContaining('departed')).toEqual(['public.members']);
  });

  it('keep a word that another member still has', async () => {
    await createMember({ fullName: 'Asha Wadekar' });

    await updateMember(await createMember({ fullName: 'Bala Wadekar' }), { fullName: 'Bala Nair' });

    expect(await countMatches('wdaekar')).toBe(1);
  });

  it('list a renewed member at once', async () => {
    const member = await createMember({ fullName: 'Returning Rao' });
    await expireMember(member);

    await updateMember(member, { membershipExpiry: getDateFromToday({ years: 1 }) });

    expect(await countMatches('returning')).toBe(1);
  });

  it('follow a change of the chapter’s time zone', async () => {
    const { id, chapterId } = await createMember({ membershipExpiry: '2099-12-31' });

    await pool.query(`update chapters set time_zone = 'Asia/Dubai' where id = $1`, [chapterId]);

    const { rows } = await pool.query('select active_until from member_search_entries where member_id = $1', [id]);
    expect(rows).toEqual([{ active_until: '2099-12-31T20:00:00.000Z' }]);
  });

  it('hold a profile whose text expands past the size of an index row', async () => {
    const createText = (seed) =>
      String.fromCodePoint(...Array.from({ length: 100 }, (_, index) => 0xac00 + ((seed * index ** 2) % 11_171)));

    await createMember({
      fullName: createText(7),
      city: createText(11),
      businessName: createText(13),
      speciality: createText(17),
    });

    expect(await countMatches(createText(7))).toBe(1);
  });

  it('are not rewritten by a points update', async () => {
    const member = await createMember();
    const getRowVersion = async () =>
      (await pool.query('select xmin from member_search_entries where member_id = $1', [member.id])).rows[0].xmin;
    const rowVersion = await getRowVersion();

    await grantPoints(member, 10);

    expect(await getRowVersion()).toBe(rowVersion);
  });

  it('let two transactions add the same new words in opposite orders', async () => {
    await runSystemTransaction(pool, (first) =>
      runSystemTransaction(pool, async (second) => {
        await insertMember(first, { fullName: 'Concurrent Alpha' });
        await insertMember(second, { fullName: 'Concurrent Omega' });
        await insertMember(first, { fullName: 'Concurrent Omega' });
        await insertMember(second, { fullName: 'Concurrent Alpha' });
      }),
    );

    expect(await countMatches('concurrent')).toBe(4);
  });
});

describe('the reconciliation job', () => {
  it('removes a word that no member has', async () => {
    await pool.query(`insert into member_search_words values ('orphaned')`);

    await reconcileSearchWordsJob.run(dependencies, {});

    expect(await findTablesContaining('orphaned')).toEqual([]);
  });

  it('restores a missing word', async () => {
    await createMember({ fullName: 'Asha Limaye' });
    await pool.query(`delete from member_search_words where word = 'limaye'`);

    await reconcileSearchWordsJob.run(dependencies, {});

    expect(await countMatches('lmiaye')).toBe(1);
  });
});

describe('direct SQL', () => {
  it.each([
    'select * from member_search_entries',
    'select * from member_search_words',
    'delete from member_search_entries',
    'select refresh_search_entry(gen_random_uuid())',
  ])('refuses %s', async (statement) => {
    await expect(queryAsMember(await createMember(), statement)).rejects.toMatchObject(PRIVILEGE_ERROR);
  });

  it('refuses a search without a signed-in member', async () => {
    const search = pool.query(`select * from search_members(true, '', false, null, '', gen_random_uuid(), 31)`);

    await expect(search).rejects.toMatchObject(PRIVILEGE_ERROR);
  });
});
