import { createMember, getDateFromToday } from '../../test/support/fixtures';
import { createScoredMembers, grantPoints } from '../../test/support/scoreFixtures';
import { test } from '../support/test';

const LONG_NAME = 'Venkatanarasimharajuvaripeta Subramanian Iyer';

test('score tab', async ({ app, page }) => {
  await app.open('meera@example.com');
  await app.pressTab('Score');
  await app.capture('leaderboard');
  await app.pressTab('This month');
  await app.capture('leaderboard-month');
  await app.pressTab('Points history');
  await app.capture('points-history');
  await app.pressTab('Metrics');
  await app.capture('metrics');
  await app.pressTab('12 months');
  await app.capture('metrics-12-months', { anchor: page.getByText(/^’\d\d$/).last() });
  await app.pressTab('Lifetime');
  await app.capture('metrics-lifetime');
  await app.pressButton('How points work');
  await app.capture('how-points-work');
  await page.getByText('they never expire').scrollIntoViewIfNeeded();
  await app.capture('how-points-work-tiers');
});

test('leaderboard with ties, two scorers and none', async ({ app }) => {
  const pointsByName = { [LONG_NAME]: 1250, 'अनन्या देशपांडे': 1250, 'Dev Patel': 415, 'Simran Kaur': 415 };
  const [member] = await createScoredMembers(pointsByName, getDateFromToday(-40));
  await app.open(member.email);
  await app.pressTab('Score');
  await app.capture('leaderboard-ties');
  await app.pressTab('This month');
  await app.capture('leaderboard-no-points');

  const [newcomer] = await createScoredMembers({ 'Asha Rao': 15, 'Bala Nair': 5, 'Dev Patel': 0 });
  await app.open(newcomer.email);
  await app.pressTab('Score');
  await app.capture('leaderboard-two-scorers');
});

test('leaderboard of an expired member', async ({ app }) => {
  await app.open('anil@example.com');
  await app.pressTab('Score');
  await app.capture('leaderboard-expired');
});

test('score tab states', async ({ app }) => {
  await app.stallRequests('/leaderboard');
  await app.open((await createMember()).email);
  await app.pressTab('Score');
  await app.capture('leaderboard-loading', { isLoading: true });
  await app.pressTab('Points history');
  await app.capture('points-history-empty');
  await app.pressTab('Metrics');
  await app.capture('metrics-empty');
  await app.stallRequests('/metrics');
  await app.pressTab('Lifetime');
  await app.capture('metrics-loading', { isLoading: true });
  await app.failRequests('/metrics');
  await app.pressTab('12 months');
  await app.capture('metrics-error');
  await app.setAirplaneMode(true);
  await app.pressTab('Points history');
  await app.capture('points-history-offline');
});

test('tier celebration', async ({ app, page }) => {
  const [member] = await createScoredMembers({ 'Meera Kulkarni': 195 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install();
  await app.open(member.email);
  await app.expectText('5 to Silver');
  await grantPoints(member, 10);
  await page.clock.fastForward('01:05');
  await app.expectText('You’ve reached Silver');
  await app.capture('tier-celebration');
});
