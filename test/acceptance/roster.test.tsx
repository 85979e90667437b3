import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, findScore, openAdminArea, pickMember, pressButton, pressTab } from '../support/actions';
import { setAirplaneMode } from '../support/fakeNetwork';
import { createChapterMembers, listSentMail, runSql } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { buildRosterCsv, createEmail, logInduction } from '../support/rosterFixtures';

const createLeaderAndMember = () =>
  createChapterMembers({ fullName: 'Meera Kulkarni', role: 'president' }, { fullName: 'Arjun Rao' });
const findMembers = (email) => runSql('select full_name from members where email = $1', [email]);

async function openRosterImport(leader) {
  const dependencies = await renderApp(leader);
  await openAdminArea('Members');
  await pressButton('Import roster');
  return dependencies;
}

async function chooseRosterFile(leader, text) {
  const { documentPicker } = await openRosterImport(leader);
  documentPicker.pickDocument.mockResolvedValue({
    uri: 'file:///roster.csv',
    name: 'roster.csv',
    formPart: new Blob([text]),
  });
  await pressButton('Choose a file');
}

async function fillInductionForm(email = createEmail('manasi')) {
  await pressButton('Induction');
  await fillField('New member’s name', 'Manasi Apte');
  await fillField('Their email', email);
}

async function openInductions() {
  await pressTab('Activity');
  await pressTab('Inductions');
}

async function logInductionOffline(member, email = undefined) {
  await renderApp(member);
  await findScore(0);
  await setAirplaneMode(true);
  await fillInductionForm(email);
  await pressButton(/^Log induction/);
  await openInductions();
}

describe('the roster import', () => {
  it('saves and invites only after the leader confirms the preview', async () => {
    const [leader, member] = await createLeaderAndMember();
    const email = createEmail('aditi');
    await chooseRosterFile(leader, buildRosterCsv(leader, member, email));

    expect(await screen.findByText(/Test Business .* Rao Cloud Systems/)).toBeOnTheScreen();
    expect(await findMembers(email)).toEqual([]);

    fireEvent(screen.getByLabelText('Email invitations'), 'valueChange', true);
    await screen.findByText('To 1 new member');
    await pressButton('Import 2 members');

    expect(await screen.findByText('1 added · 1 updated')).toBeOnTheScreen();
    await waitFor(async () => expect(await listSentMail(email)).toHaveLength(1));
  });

  it('filters the preview to the errors, each with its row number and cause', async () => {
    const [leader, member] = await createLeaderAndMember();
    await chooseRosterFile(leader, buildRosterCsv(leader, member));

    await pressTab('Errors 1');

    await waitFor(() => expect(screen.queryByText('Aditi Ranade')).not.toBeOnTheScreen());
    expect(screen.getByText(/^Row 4/)).toBeOnTheScreen();
    expect(screen.getByText(/“31\/02\/2061” isn’t a valid date/)).toBeOnTheScreen();
  });

  it('says why a file can’t be read', async () => {
    const [leader] = await createLeaderAndMember();

    await chooseRosterFile(leader, 'Minutes of the last meeting');

    expect(await screen.findByText(/No row of headings was found/)).toBeOnTheScreen();
  });

  it('shares the export with the byte order mark that Excel needs', async () => {
    const [leader] = await createLeaderAndMember();
    const { sharing } = await openRosterImport(leader);

    await pressButton('Export the roster as a template');

    await waitFor(() => expect(sharing.shareTextFile).toHaveBeenCalled());
    expect(sharing.shareTextFile.mock.lastCall[0].content).toMatch(/^\uFEFFName,Email.*\r\nArjun Rao/);
  });
});

describe('an induction', () => {
  it('waits as Pending offline, and scores once it is sent', async () => {
    const [, member] = await createLeaderAndMember();

    await logInductionOffline(member);
    expect(await screen.findByRole('button', { name: 'Manasi Apte' })).toHaveTextContent(/Pending/);

    await setAirplaneMode(false);
    expect(await screen.findByText('Today · +25 points')).toBeOnTheScreen();
  });

  it('can be corrected after it fails in the outbox', async () => {
    const [leader, member] = await createLeaderAndMember();
    await logInductionOffline(member, leader.email);
    await setAirplaneMode(false);

    await pressButton('Manasi Apte');
    await pressButton(/This person is already a member/);
    await pressButton('Edit');
    await fillField('Their email', createEmail('manasi'));
    await pressButton(/^Log induction/);

    await waitFor(async () => expect(await member.api.get('/members/me')).toMatchObject({ points: 25 }));
  });

  it('shows beside the email that the person is already a member', async () => {
    const [leader, member] = await createLeaderAndMember();
    await renderApp(member);

    await fillInductionForm(leader.email);
    await pressButton('Log induction · +25 points');

    expect(await screen.findByText('This person is already a member')).toBeOnTheScreen();
    expect(screen.getByLabelText('New member’s name')).toHaveDisplayValue('Manasi Apte');
  });

  it('is logged by a leader for another member', async () => {
    const [leader, member] = await createLeaderAndMember();
    await renderApp(leader);

    await fillInductionForm();
    await pickMember('Inducted by', 'Arjun Rao');
    await pressButton('Log induction');

    await screen.findByText('Induction logged for Arjun');
    expect(await member.api.get('/members/me')).toMatchObject({ points: 25 });
  });

  it('is approved by a leader under Members', async () => {
    const [leader, member] = await createLeaderAndMember();
    const { id } = await logInduction(member);
    await renderApp(leader);

    await openAdminArea('Members');
    await pressButton(/Manasi Apte/);
    await pressButton('Approve');

    await screen.findByText('Approved · invitation sent');
    expect(await member.api.get(`/inductions/${id}`)).toMatchObject({ status: 'invited' });
  });

  it('shows its author’s edit', async () => {
    const [, member] = await createLeaderAndMember();
    await logInduction(member);
    await renderApp(member);
    await openInductions();

    await pressButton('Manasi Apte');
    await pressButton('Edit');
    await fillField('New member’s name', 'Manasi Apte-Rao');
    await pressButton('Save changes');

    expect(await screen.findByText('Manasi Apte-Rao')).toBeOnTheScreen();
  });
});
