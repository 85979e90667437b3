import { createChapterMembers, createMember, getDateFromToday, giveReferral } from '../../test/support/fixtures';
import { addHighlight } from '../../test/support/highlightFixtures';
import { test } from '../support/test';

const scrollToText = (page, text) =>
  page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));

test('the demo chapter’s Home', async ({ app, page }) => {
  await app.open('meera@example.com');
  await app.expectText('Biz Score');
  await page.waitForLoadState('networkidle');
  await app.capture('home-leader');

  await scrollToText(page, 'Waiting for you');
  await app.capture('home-leader-scrolled');

  await app.pressButton('highlight 1 of');
  await app.capture('highlight-detail');
});

test('an expired member’s Home', async ({ app }) => {
  await app.open('anil@example.com');
  await app.expectText('Biz Score');
  await app.capture('home-expired');
});

test('a new member’s Home, online and offline', async ({ app }) => {
  await app.open((await createMember({ fullName: 'Nisha Gupta' })).email);
  await app.expectText('No chapter updates yet');
  await app.capture('home-empty');

  await app.setAirplaneMode(true);
  await app.pressButton(/^Referral$/);
  await app.pressTab('Self');
  await app.fillField('Contact name', 'Sanjay Bhosale');
  await app.fillField('Phone or email', '90000 00201');
  await app.fillField('What they need', 'Printed cartons');
  await app.pressButton('Give referral');
  await app.expectText('Pending');
  await app.capture('home-offline', { hasToast: true });

  await app.setAirplaneMode(false);
  await app.expectText('Sent · Self referral');
  await app.capture('home-synced', { hasToast: true });
});

test('Home with long text, one highlight and a moved meeting', async ({ app, page }) => {
  const [member, president] = await createChapterMembers(
    { fullName: 'Venkatanarasimharaju Subrahmanyam Chakravarti', membershipExpiry: getDateFromToday(12) },
    { fullName: 'अनुराधा कुलकर्णी देशपांडे', role: 'president' },
  );
  await addHighlight(president, {
    title: 'Joint meeting with Mumbai Harbour and Chennai Marina on exports to the Gulf',
  });
  const meeting = { id: crypto.randomUUID(), chapterId: member.chapterId, date: getDateFromToday(2), time: '07:00' };
  await president.api.post('/meetings', meeting);
  const move = {
    kind: 'emergency',
    date: getDateFromToday(1),
    time: '07:00',
    reason: 'The hall is closed for repairs',
  };
  await president.api.patch(`/meetings/${meeting.id}`, move);
  await giveReferral(president, member);
  const note = { id: crypto.randomUUID(), toMemberId: member.id, amountInr: '100000000', note: 'Thank you' };
  await president.api.post('/thanks', note);

  await app.open(member.email);
  await app.expectText('Biz Score');
  await app.capture('home-long-text');

  await scrollToText(page, 'Thank-you from');
  await app.capture('home-long-text-scrolled');
});

test('Home with 20 highlights', async ({ app, page }) => {
  const president = await createMember({ fullName: 'Zoya Merchant', role: 'president' });
  for (let week = 1; week <= 20; week += 1) await addHighlight(president, { title: `Speaker of week ${week}` });

  await app.open(president.email);
  await page.getByLabel('Chapter highlights').hover();
  await page.mouse.wheel(342 * 4, 0);
  await app.capture('home-twenty-highlights');
});

test('Home loading and failing', async ({ app }) => {
  await app.stallRequests('/home');
  await app.open('priya@example.com');
  await app.expectText('Induction');
  await app.capture('home-loading', { isLoading: true });

  await app.failRequests('/home');
  await app.open();
  await app.expectText('This didn’t load');
  await app.capture('home-error');
});
