import { describe, expect, it } from 'vitest';

import { createChapterMembers, createEmail, createMember, getDateFromToday } from '../../../test/fixtures.js';
import { createLeaderFixture } from '../../../test/memberAdminFixtures.js';
import { buildRosterRows, postRoster, previewRoster, saveRoster } from '../../../test/rosterFixtures.js';
import { database, listSentMail, runQueuedJobs } from '../../../test/testServer.js';

const findMember = (email) => database.selectFrom('members').selectAll().where('email', '=', email).executeTakeFirst();
const listActions = ({ rows }) => rows.map(({ action }) => action);
const toRows = (cellsByHeading) => [Object.keys(cellsByHeading), Object.values(cellsByHeading)];
const getExport = (leader) => leader.api.get('/members/export').query({ chapterId: leader.chapterId });

describe('a row', async () => {
  const leader = await createMember({ role: 'president' });
  const previewRow = async (cells) =>
    (await previewRoster(leader, toRows({ Name: 'Asha Rao', Email: createEmail(), ...cells }))).rows[0];

  it.each([
    [{ Email: '' }, 'The email is missing'],
    [{ Name: '' }, 'The name is missing'],
    [{ Email: 'asha@example' }, 'Email: “asha@example” isn’t valid'],
    [{ Name: 'A'.repeat(101) }, 'at most 100 characters'],
    [{ Mobile: '98220 123' }, 'Enter a full phone number'],
    [{ Mobile: '9.19E+11' }, 'Mobile: Excel rounded this number'],
    [{ Mobile: '919822000000' }, 'Mobile: Excel rounded this number'],
    [{ 'Due Date': '31/02/2027' }, 'Due Date: “31/02/2027” isn’t a valid date'],
    [{ Website: 'javascript:alert(1)' }, 'Enter a web address'],
    [{ Name: 'Maria D&#39;Souza' }, 'web page code'],
    [{ Name: 'Asha\0Rao' }, 'text encoding'],
    [{ Company: '#REF!' }, 'spreadsheet error'],
  ])('with %j is an error that names the cause', async (cells, expectedCause) => {
    expect(await previewRow(cells)).toMatchObject({ action: 'error', message: expect.stringContaining(expectedCause) });
  });

  it.each([
    [{ Category: 'Tech' }, { category: 'tech' }],
    [{ Category: 'Architect' }, { category: 'other', speciality: 'Architect' }],
    [{ Phone: '020 2612 3456', Mobile: '90000 00801' }, { phone: '+919000000801' }],
    [{ Name: 'Asha', Surname: 'Rao' }, { fullName: 'Asha Rao' }],
    [{ Name: 'Shahid', Surname: 'Shah' }, { fullName: 'Shahid Shah' }],
    [{ Company: 'Total', Mobile: 'N/A' }, { businessName: 'Total' }],
  ])('with %j is read as %j', async (cells, expectedValues) => {
    expect(await previewRow(cells)).toMatchObject({ action: 'create', member: expectedValues });
  });

  it('is an error when an unquoted comma shifts its values', async () => {
    const { rows } = await previewRoster(leader, `Name,Email,Company\nAsha Rao,${createEmail()},Rao, Sons`);

    expect(rows[0].message).toContain('more values than there are headings');
  });

  it('is an error when an earlier row has its email', async () => {
    const email = createEmail();

    const { rows } = await previewRoster(leader, `Name,Email\nAsha,${email}\nBala,${email.toUpperCase()}`);

    expect(rows).toMatchObject([
      { action: 'create' },
      { message: expect.stringContaining('Row 2 has the same email') },
    ]);
  });
});

describe('an import', () => {
  it.each([{ dryRun: true }, {}, { dryRun: '' }])('saves nothing with the query %j', async (query) => {
    const { leader } = await createLeaderFixture();
    const email = createEmail();

    await postRoster(leader, toRows({ Name: 'Asha Rao', Email: email }), query);

    expect(await findMember(email)).toBeUndefined();
  });

  it('saves the valid rows as invited members and skips the errors', async () => {
    const { leader } = await createLeaderFixture();
    const [validEmail, namelessEmail] = [createEmail(), createEmail()];

    await saveRoster(leader, `Name,Email\nAsha Rao,${validEmail}\n,${namelessEmail}`);

    expect(await findMember(validEmail)).toMatchObject({ status: 'invited', chapterId: leader.chapterId });
    expect(await findMember(namelessEmail)).toBeUndefined();
  });

  it.each([
    [{}, 0],
    [{ sendInvitations: true }, 1],
  ])('with the query %j sends a new member %i invitations', async (query, expectedCount) => {
    const { leader } = await createLeaderFixture();
    const email = createEmail();

    await saveRoster(leader, toRows({ Name: 'Asha Rao', Email: email }), query);
    await runQueuedJobs();

    expect(listSentMail(email)).toHaveLength(expectedCount);
  });

  it('changes nothing the second time, even when both run at once', async () => {
    const { leader } = await createLeaderFixture();
    const rows = buildRosterRows(2);

    const results = await Promise.all([1, 2].map(() => saveRoster(leader, rows, { sendInvitations: true })));

    expect(results.map(listActions).sort()).toEqual([
      ['create', 'create'],
      ['unchanged', 'unchanged'],
    ]);
    expect(results.map(({ invitationCount }) => invitationCount).sort()).toEqual([0, 2]);
  });

  it('reports the old and the new value of each changed field', async () => {
    const { leader, member } = await createLeaderFixture({ businessName: 'Old Firm' });

    const { rows } = await previewRoster(
      leader,
      toRows({ Email: member.email, Name: member.fullName, Company: 'New Firm' }),
    );

    expect(rows[0].changes).toEqual([{ field: 'businessName', from: 'Old Firm', to: 'New Firm' }]);
  });

  it('erases nothing with a blank cell', async () => {
    const { leader, member } = await createLeaderFixture({ phone: '+919000000802' });

    await saveRoster(leader, toRows({ Email: member.email, Name: '', Mobile: '', Company: 'New Firm', Expiry: '' }));

    const { api, ...storedMember } = member;
    expect(await findMember(member.email)).toEqual({ ...storedMember, businessName: 'New Firm' });
  });

  it('records who changed a member', async () => {
    const { leader, member } = await createLeaderFixture();

    await saveRoster(leader, toRows({ Email: member.email, Company: 'New Firm' }));

    const events = await database.selectFrom('auditEvents').selectAll().where('memberId', '=', member.id).execute();
    expect(events).toMatchObject([{ action: 'updatedByImport', actorId: leader.id }]);
  });

  it('never changes a role', async () => {
    const { leader, member } = await createLeaderFixture();

    await saveRoster(leader, toRows({ Email: member.email, Name: 'New Name', Role: 'vp' }));

    expect(await findMember(member.email)).toMatchObject({ fullName: 'New Name', role: 'member' });
  });

  it.each(['president', 'superAdmin'])('by a %s never touches another chapter’s member', async (role) => {
    const [leader, outsider] = [await createMember({ role }), await createMember()];

    const { rows } = await saveRoster(leader, toRows({ Email: outsider.email, Name: 'New Name' }));

    expect(rows[0].message).toContain('another chapter');
    expect(await findMember(outsider.email)).toMatchObject({ fullName: outsider.fullName });
  });

  it.each([
    [{ role: 'superAdmin' }, 'Only a Super Admin'],
    [{ accessRevokedAt: '2026-01-01' }, 'access was revoked'],
  ])('refuses to change a member with %j, as a single edit does', async (overrides, expectedCause) => {
    const { leader, member } = await createLeaderFixture(overrides);

    const { rows } = await saveRoster(leader, toRows({ Email: member.email, Name: 'New Name' }));

    expect(rows[0].message).toContain(expectedCause);
  });

  it('does not let a leader extend their own membership', async () => {
    const { leader } = await createLeaderFixture();

    const { rows } = await saveRoster(leader, toRows({ Email: leader.email, Expiry: getDateFromToday({ years: 5 }) }));

    expect(rows[0].message).toContain('Only another leader');
  });
});

describe('the export', () => {
  it('imports again as unchanged, whatever its text holds', async () => {
    const [leader] = await createChapterMembers(
      { role: 'president', phone: '+919000000803', website: 'https://example.com/a?b=1' },
      { fullName: '=SUM(A1)', businessName: '@Home, "Decor"', speciality: 'Two  spaces\nand a line', category: 'tech' },
      { fullName: 'सुनीता देशपांडे', businessName: 'N/A', phone: '+14155552671', membershipExpiry: '2020-04-03' },
    );

    const result = await saveRoster(leader, (await getExport(leader)).text);

    expect(listActions(result)).toEqual(['unchanged', 'unchanged', 'unchanged']);
  });

  it('keeps a name from running as a formula', async () => {
    const { leader } = await createLeaderFixture({ fullName: '=SUM(A1)' });

    expect((await getExport(leader)).text).toContain(`'=SUM(A1)`);
  });

  it('leaves out a member whose access was revoked', async () => {
    const { leader, member } = await createLeaderFixture({ accessRevokedAt: '2026-01-01' });

    expect((await getExport(leader)).text).not.toContain(member.email);
  });
});
