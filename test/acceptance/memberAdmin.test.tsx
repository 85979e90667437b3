import { screen, waitFor } from '@testing-library/react-native';

import { addToDate, formatDate } from '@/utils/dates';

import {
  fillField,
  openAdminArea,
  pickDateOrTime,
  pressButton,
  pressControl,
  pressTab,
  submitWithLostResponse,
  waitForOfflineData,
} from '../support/actions';
import { createChapter, createChapterMembers, getDateFromToday, listSentMail } from '../support/fixtures';
import { renderApp } from '../support/renderApp';

const NEXT_WEEK = getDateFromToday(7);
const PRESIDENT = { fullName: 'Meera Kulkarni', role: 'president' };

const createLeaderFixture = (overrides = {}) =>
  createChapterMembers(PRESIDENT, { fullName: 'Dev Patel', ...overrides });
const getCurrentRecord = (member) => member.api.get('/members/me');

async function openMembers(leader) {
  const dependencies = await renderApp(leader);
  await openAdminArea('Members');
  return dependencies;
}

async function openMember(leader, fullName = 'Dev Patel') {
  const dependencies = await openMembers(leader);
  await pressButton(fullName);
  return dependencies;
}

describe('inviting', () => {
  async function fillInvite(leader, email) {
    await openMembers(leader);
    await pressButton('Invite');
    await fillField('Full name', 'Gauri Sathe');
    await fillField('Email', email);
  }

  async function sendInvite(leader, email) {
    await fillInvite(leader, email);
    await pressButton('Send invitation');
  }

  it('lists the new member and emails them', async () => {
    const [leader] = await createLeaderFixture();
    const email = `invite-${leader.email}`;

    await sendInvite(leader, email);

    expect(await screen.findByRole('button', { name: 'Gauri Sathe' })).toHaveTextContent(/Invited/);
    await waitFor(async () => expect(await listSentMail(email)).toHaveLength(1));
  });

  it('shows a new member whom the chosen filter would hide', async () => {
    const [leader] = await createLeaderFixture();
    await openMembers(leader);
    await pressTab(/^Active/);

    await pressButton('Invite');
    await fillField('Full name', 'Gauri Sathe');
    await fillField('Email', `invite-${leader.email}`);
    await pressButton('Send invitation');

    expect(await screen.findByRole('button', { name: 'Gauri Sathe' })).toBeOnTheScreen();
  });

  it('emails the address that was corrected after a lost response', async () => {
    const [leader] = await createLeaderFixture();
    const email = `invite-${leader.email}`;
    await fillInvite(leader, `typo-${leader.email}`);
    await submitWithLostResponse('Send invitation');

    await fillField('Email', email);
    await pressButton('Send invitation');

    await waitFor(async () => expect(await listSentMail(email)).not.toEqual([]));
  });

  it('shows who already has the email', async () => {
    const [leader, member] = await createLeaderFixture();

    await sendInvite(leader, member.email);

    expect(await screen.findByText('Dev Patel of Test Chapter already uses this email')).toBeOnTheScreen();
  });
});

describe('renewing', () => {
  it('saves the date that the leader chooses', async () => {
    const [leader] = await createLeaderFixture({ membershipExpiry: getDateFromToday(-9) });
    const chosenDate = getDateFromToday(500);
    await openMember(leader);

    await pressButton('Renew 12 months');
    await pickDateOrTime('Dev Patel', chosenDate);
    await pressButton('Confirm renewal');

    expect(await screen.findByText(formatDate(chosenDate))).toBeOnTheScreen();
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('adds 12 months for each selected member except the leader', async () => {
    const [leader, ...members] = await createChapterMembers(PRESIDENT, { membershipExpiry: NEXT_WEEK }, {});
    await openMembers(leader);

    await pressButton('More options');
    await pressButton('Select members');
    await pressButton('Select all');
    await pressButton('Renew 2');
    await pressButton('Confirm 2 renewals');

    await screen.findByRole('button', { name: 'Import roster' });
    for (const member of members) {
      expect((await getCurrentRecord(member)).membershipExpiry).toBe(
        addToDate(member.membershipExpiry, { months: 12 }),
      );
    }
  });
});

describe('reminding', () => {
  it('opens WhatsApp with the message written', async () => {
    const [leader] = await createLeaderFixture({ membershipExpiry: NEXT_WEEK, phone: '+919000000741' });
    const { links } = await openMember(leader);
    await screen.findByText('No changes yet');

    await pressButton('WhatsApp');

    const [url] = links.openUrl.mock.lastCall;
    expect(url).toMatch(/^https:\/\/wa\.me\/919000000741\?/);
    expect(decodeURIComponent(url)).toContain(`membership expires on ${formatDate(NEXT_WEEK)}`);
  });

  it('sends to the members selected under Expiring', async () => {
    const [leader] = await createLeaderFixture({ membershipExpiry: NEXT_WEEK });
    await openMembers(leader);

    await pressTab('Expiring 1');
    await pressButton('More options');
    await pressButton('Select members');
    await pressControl('checkbox', 'Dev Patel');
    await pressButton('Remind 1');

    expect(await screen.findByText('1 reminder sent')).toBeOnTheScreen();
  });
});

describe('roles', () => {
  it('names the current holder before replacing them', async () => {
    const [leader] = await createChapterMembers(
      PRESIDENT,
      { fullName: 'Dev Patel' },
      { fullName: 'Arjun Rao', role: 'vp' },
    );
    const { dialogs } = await openMember(leader);

    await pressButton('Change role');
    await pressButton('Hand over from Arjun Rao');

    await screen.findByText('Dev Patel is now VP');
    expect(dialogs.confirm.mock.lastCall[0].message).toContain('Arjun Rao will stop being VP');
  });

  it('returns a President who hands over to Home, without the Admin tab', async () => {
    const [leader, successor] = await createLeaderFixture();
    await openMember(leader, 'Meera Kulkarni');

    await pressButton('Hand over');
    await pressButton('Dev Patel');

    await screen.findByRole('tab', { name: 'Home', selected: true });
    await waitFor(() => expect(screen.queryByRole('tab', { name: 'Admin' })).not.toBeOnTheScreen());
    expect((await getCurrentRecord(successor)).role).toBe('president');
  });

  it('returns a leader to Home when a refusal shows that they have lost their role', async () => {
    const [leader, vp] = await createLeaderFixture({ role: 'vp' });
    await renderApp(vp);
    await waitForOfflineData(vp);
    await pressTab('Admin');
    await screen.findByText('2 active');
    await leader.api.patch(`/members/${vp.id}`, { role: 'member' });

    await pressButton(/^Members/);

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  it('shows the Admin tab to a new leader without a new sign-in', async () => {
    const [leader, member] = await createLeaderFixture();
    await renderApp(member);
    await screen.findByRole('tab', { name: 'Home' });
    expect(screen.queryByRole('tab', { name: 'Admin' })).not.toBeOnTheScreen();

    await leader.api.patch(`/members/${member.id}`, { role: 'vp' });
    await pressButton('Your profile');
    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Admin' })).toBeOnTheScreen();
  });
});

it('corrects an invite’s email and shows the change in History', async () => {
  const [leader, member] = await createLeaderFixture({ authId: null });
  await openMember(leader);

  await pressButton('Correct email');
  await fillField('Email', `new-${member.email}`);
  await pressButton('Save changes');

  expect(await screen.findByText(`Email: from ${member.email} to new-${member.email}`)).toBeOnTheScreen();
});

it('lets a Super Admin move a member to another chapter', async () => {
  const [superAdmin, member] = await createChapterMembers({ role: 'superAdmin' }, { fullName: 'Dev Patel' });
  const chapter = await createChapter({ name: `Agra ${member.id}` });
  await openMember(superAdmin);

  await pressButton('Move to another chapter');
  await pressButton(chapter.name);

  await screen.findByText(`Moved to ${chapter.name}`);
  expect((await getCurrentRecord(member)).chapterId).toBe(chapter.id);
});

it('finds a revoked member under Revoked and restores them', async () => {
  const [leader] = await createLeaderFixture();
  await openMember(leader);
  await pressButton('Revoke access');
  await screen.findByRole('button', { name: 'Restore access' });
  await pressButton('Back');

  await pressTab('Revoked 1');
  await pressButton('Dev Patel');
  await pressButton('Restore access');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});
