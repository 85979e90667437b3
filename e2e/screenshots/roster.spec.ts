import { createChapterMembers } from '../../test/support/fixtures';
import { buildRosterCsv, createEmail } from '../../test/support/rosterFixtures';
import { test } from '../support/test';

async function openRosterImport(app, email) {
  await app.open(email);
  await app.pressTab('Admin');
  await app.pressButton(/^Members/);
  await app.pressButton('Import roster');
}

async function chooseFile({ app, page }, buttonName, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (
    await fileChooser
  ).setFiles({ name: 'Chapter roster January.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('roster preview and result', async ({ app, page }) => {
  const [leader, member] = await createChapterMembers(
    { fullName: 'Meera Kulkarni', email: createEmail('meera'), role: 'president' },
    { fullName: 'Arjun Rao', email: createEmail('arjun'), businessName: 'Rao Systems' },
  );
  const roster = [
    buildRosterCsv(leader, member),
    `Venkatanarasimha Subramaniam Krishnamoorthy V,${createEmail('venkat')},,9.19E+11,,`,
    `स्नेहा देशपांडे,${createEmail('sneha')},देशपांडे ज्वेलर्स,,,`,
    `?????? ????,${createEmail('selvi')},,,,`,
  ].join('\n');
  await openRosterImport(app, leader.email);
  await chooseFile({ app, page }, 'Choose a file', `Name,Email\n${member.fullName},${member.email}`);
  await app.capture('roster-preview-unchanged');

  await chooseFile({ app, page }, /^Change$/, `Email,Renewal Date\n${member.email},08/15/2061`);
  await app.capture('roster-preview-month-first');

  await chooseFile({ app, page }, /^Change$/, roster);
  await app.pressControl('switch', 'Email invitations');
  await app.capture('roster-preview');

  await app.pressTab('Errors');
  await app.capture('roster-preview-errors');

  await app.pressButton('Import 3 members');
  await app.expectText('2 added');
  await app.capture('roster-result');
});

test('roster import states', async ({ app, page }) => {
  await openRosterImport(app, 'meera@example.com');
  await app.capture('roster-import');

  await chooseFile({ app, page }, 'Choose a file', 'Minutes of the last meeting');
  await app.capture('roster-import-error');

  await app.stallRequests('/members/import');
  await chooseFile({ app, page }, 'Choose a file', 'Name,Email');
  await app.capture('roster-import-loading', { isLoading: true });

  await app.pressButton('Back');
  await app.pressButton('Import roster');
  await app.setAirplaneMode(true);
  await app.capture('roster-import-offline');
});
