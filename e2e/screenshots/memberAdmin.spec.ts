import { createChapterMembers, getDateFromToday } from '../../test/support/fixtures';
import { test } from '../support/test';

const PRESIDENT = { fullName: 'Asha Deshmukh', role: 'president' };

async function openMembers(app, email = 'meera@example.com') {
  await app.open(email);
  await app.pressTab('Admin');
  await app.pressButton(/^Members(?!hip)/);
}

async function openMember(app, fullName) {
  await app.fillField('Search members', fullName);
  await app.pressButton(fullName);
}

test('admin members list', async ({ app }) => {
  await openMembers(app);
  await app.capture('admin-members');

  await app.pressButton('More options');
  await app.capture('admin-members-menu');

  await app.pressButton('Select members');
  for (const fullName of ['Anil Verma', 'Arjun Rao']) await app.pressControl('checkbox', fullName);
  await app.capture('admin-members-selection');

  await app.pressTab('Expiring');
  await app.pressButton('Select all');
  await app.pressButton('Renew 3');
  await app.capture('admin-members-renew');
});

test('admin members list states', async ({ app }) => {
  await openMembers(app);
  await app.fillField('Search members', 'zzz');
  await app.expectText('No one matches');
  await app.capture('admin-members-no-match');

  await app.pressButton('Clear search');
  await app.pressButton('More options');
  await app.pressButton('Revoked members');
  await app.capture('admin-members-empty');

  await app.stallRequests('/admin/members');
  await app.pressTab('Expired');
  await app.capture('admin-members-loading', { isLoading: true });

  await app.failRequests('/admin/members');
  await app.pressTab('Expiring');
  await app.capture('admin-members-error');

  await app.pressTab(/^All/);
  await app.setAirplaneMode(true);
  await app.capture('admin-members-offline');

  await app.pressButton('Anil Verma');
  await app.capture('admin-member-offline');
});

test('admin member page', async ({ app, page }) => {
  await openMembers(app);
  await openMember(app, 'Dev Patel');
  await app.capture('admin-member');

  await app.pressButton('Renew 12 months');
  await app.capture('admin-member-renew');
  await page.mouse.click(200, 100);

  await app.pressButton('Change role');
  await app.capture('admin-member-role');
  await page.mouse.click(200, 100);

  await page.getByRole('button', { name: 'Revoke access' }).scrollIntoViewIfNeeded();
  await app.capture('admin-member-end');

  await app.pressButton('Full history');
  await app.capture('admin-member-history');

  await app.pressButton('Back');
  await app.pressButton('Edit details');
  await app.capture('admin-member-edit');
});

test('admin member page states', async ({ app, page }) => {
  const [leader, member] = await createChapterMembers(
    { ...PRESIDENT, email: 'asha.deshmukh@example.org' },
    { fullName: 'Bala Nair', email: 'nair@example.org' },
  );
  await openMembers(app, leader.email);
  await app.stallRequests(`/admin/members/${member.id}`);
  await app.pressButton('Bala Nair');
  await page.getByRole('button', { name: 'Revoke access' }).scrollIntoViewIfNeeded();
  await app.capture('admin-member-loading', { isLoading: true });

  await app.failRequests(`/admin/members/${leader.id}`);
  await app.pressButton('Back');
  await app.pressButton(leader.fullName);
  await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
  await app.capture('admin-member-error');
});

test('admin hand over', async ({ app }) => {
  await openMembers(app);
  await openMember(app, 'Meera Kulkarni');
  await app.capture('admin-member-own');

  await app.pressButton('Hand over');
  await app.capture('admin-hand-over');
});

test('admin member page for a Super Admin', async ({ app }) => {
  await openMembers(app, 'lakshmi@example.com');
  await openMember(app, 'Venkatanarasimha');
  await app.capture('admin-member-super-admin');
});

test('admin invites', async ({ app }) => {
  const [leader, member] = await createChapterMembers(
    PRESIDENT,
    { fullName: 'Bala Nair' },
    { fullName: 'Venkatanarasimha Subramaniam Krishnamoorthy V', authId: null },
    { fullName: 'सुनीता देशपांडे', email: 'sunita.deshpande@example.com', authId: null, invitedAt: getDateFromToday(-2) },
  );
  await member.api.post('/inductions', {
    id: crypto.randomUUID(),
    fullName: 'Kiran Apte',
    email: 'kiran.apte@example.org',
    inductedByMemberId: member.id,
    date: getDateFromToday(),
  });
  await openMembers(app, leader.email);
  await app.pressTab('Invited');
  await app.capture('admin-members-invited');

  await app.pressButton('Kiran Apte');
  await app.capture('admin-member-pending');

  await app.pressButton('Back');
  await app.pressButton('सुनीता');
  await app.capture('admin-member-invited');

  await app.pressButton('Back');
  await app.pressButton(/^Invite$/);
  await app.capture('admin-invite');

  await app.fillField('Full name', 'Sunita Deshpande');
  await app.fillField('Email', 'sunita.deshpande@example.com');
  await app.pressControl('switch', 'Choose their dates');
  await app.pressButton('Send invitation');
  await app.expectText('already uses this email');
  await app.capture('admin-invite-error');
});

test('admin revoked member', async ({ app }) => {
  const [leader, member] = await createChapterMembers(PRESIDENT, {
    fullName: 'Bala Nair',
    email: 'bala.nair@example.org',
  });
  await leader.api.post(`/admin/members/${member.id}/revoke`);
  await openMembers(app, leader.email);
  await app.pressTab('Revoked');
  await app.capture('admin-members-revoked');

  await app.pressButton('Bala Nair');
  await app.capture('admin-member-revoked');
});

test('admin members for an expired leader', async ({ app }) => {
  const [leader] = await createChapterMembers(
    { ...PRESIDENT, membershipExpiry: getDateFromToday(-3) },
    { fullName: 'Bala Nair', email: 'b.nair@example.org' },
  );
  await openMembers(app, leader.email);
  await app.pressButton('Bala Nair');
  await app.capture('admin-member-expired-leader');

  await app.pressButton('Back');
  await app.capture('admin-members-expired-leader');
});
