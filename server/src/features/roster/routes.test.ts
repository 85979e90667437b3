import { describe, expect, it } from 'vitest';

import { listLeaderAccessCases } from '../../../test/accessCases.js';
import { createChapter, createMember, expireMember } from '../../../test/fixtures.js';
import {
  buildRosterRows,
  postRoster,
  saveRoster,
  writeContainer,
  writeWorkbook,
} from '../../../test/rosterFixtures.js';
import { readWorkbook } from './file/readWorkbook.js';

const MEGABYTE = 1024 * 1024;
const DISTANT_ROWS = [
  ['Name', 'Email'],
  ['Asha', 'asha@example.com'],
  ...Array(20_000).fill([null, null]),
  ['Bala', 'bala@example.com'],
];

describe('import limits', async () => {
  const leader = await createMember({ role: 'president' });

  it('previews 600 rows of .xlsx', async () => {
    const { body } = await postRoster(leader, writeWorkbook({ Roster: buildRosterRows(600) }));

    expect(body.rows).toHaveLength(600);
  });

  it('saves 5,000 rows', async () => {
    const { rows } = await saveRoster(leader, buildRosterRows(5000));

    expect(rows.filter(({ action }) => action === 'create')).toHaveLength(5000);
  });

  it.each([
    ['5,001 rows', () => buildRosterRows(5001), /5,000 rows/],
    ['a CSV row past row 20,000', () => DISTANT_ROWS, /too much/],
    ['an .xlsx row past row 20,000', () => writeWorkbook({ Roster: DISTANT_ROWS }), /too much/],
    [
      'a cell past column 256',
      () => buildRosterRows(1).map((row) => [...row, ...Array(256).fill(''), 'Pune']),
      /too much/,
    ],
    ['a file over 5 MB', () => Buffer.alloc(5 * MEGABYTE + 1, 'a'), /5 MB/],
    [
      'an archive that expands past 10 MB',
      () => writeContainer({ 'xl/sheet1.xml': Buffer.alloc(11 * MEGABYTE) }, 'zip'),
      /too much/,
    ],
    [
      'a sheet that exhausts the worker’s memory',
      () => `<table>${`<tr>${'<td>a</td>'.repeat(200)}</tr>`.repeat(2500)}</table>`,
      /too much/,
    ],
    ['a CSV file of over 300,000 cells', () => `Name,Email\n${`${'a,'.repeat(200)}\n`.repeat(1600)}`, /too much/],
    [
      'a small workbook that repeats a long text',
      () => writeWorkbook({ Roster: Array(600).fill(Array(10).fill('a'.repeat(1000))) }),
      /too much/,
    ],
  ])('refuses %s', async (_description, createFile, expectedMessage) => {
    const response = await postRoster(leader, createFile());

    expect(response).toMatchObject({ status: 413, body: { message: expect.stringMatching(expectedMessage) } });
  });

  it('refuses a sixth file while five are being read', async () => {
    const results = await Promise.allSettled(Array.from({ length: 6 }, () => readWorkbook(Buffer.from('Name,Email'))));

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { status: 429 } }]);
  });
});

describe.each([
  [
    'POST /members/import',
    (member, chapterId) => postRoster(member, buildRosterRows(1), { chapterId, dryRun: false }),
    403,
  ],
  ['GET /members/export', (member, chapterId) => member.api.get('/members/export').query({ chapterId }), 200],
])('%s', (_description, sendRequest, expiredLeaderStatus) => {
  it.each(listLeaderAccessCases())(
    'answers a %s with %i in their own chapter and %i in another',
    async (role, ownStatus, otherStatus) => {
      const [member, otherChapter] = [await createMember({ role }), await createChapter()];

      await sendRequest(member, member.chapterId).expect(ownStatus);
      await sendRequest(member, otherChapter.id).expect(otherStatus);
    },
  );

  it(`answers an expired leader with ${expiredLeaderStatus}`, async () => {
    const leader = await createMember({ role: 'president' });
    await expireMember(leader);

    await sendRequest(leader, leader.chapterId).expect(expiredLeaderStatus);
  });
});
