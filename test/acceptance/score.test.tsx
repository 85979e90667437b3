import { screen, within } from '@testing-library/react-native';

import { fillField, findScore, pickMember, pressButton, pressTab } from '../support/actions';
import { logOneToOne } from '../support/activityFixtures';
import { createChapterMembers, createMember, getDateFromToday, giveReferral } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { createScoredMembers, grantPoints } from '../support/scoreFixtures';

const EIGHT_MONTHS_IN_DAYS = 243;

async function openScore(member, section = 'Leaderboard') {
  await renderApp(member);
  await pressTab('Score');
  await pressTab(section);
}

const findButton = (name) => screen.findByRole('button', { name });

it('acceptance check 3: a meeting 8 months ago counts in 12 months and lifetime, not in 6 months', async () => {
  const [member, partner] = await createChapterMembers({}, {});
  await logOneToOne(member, partner, { date: getDateFromToday(-EIGHT_MONTHS_IN_DAYS) });
  await openScore(member, 'Metrics');
  expect(await screen.findByText('No activity in this period')).toBeOnTheScreen();

  await pressTab('12 months');
  expect(within(await findButton('1-to-1')).getByText('1')).toBeOnTheScreen();

  await pressTab('Lifetime');
  expect(within(await findButton('1-to-1')).getByText('1')).toBeOnTheScreen();
});

it('acceptance check 4: a member at 180 points sees Bronze and "20 to Silver"', async () => {
  const [member] = await createScoredMembers({ 'Meera Kulkarni': 180 });

  await openScore(member);

  expect(await findButton(/^You, Rank 1/)).toHaveTextContent(/Bronze · 20 to Silver/);
});

describe('the leaderboard', () => {
  it('lets a newcomer lead this month', async () => {
    const [newcomer] = await createScoredMembers({ Newcomer: 0, Veteran: 1000 }, getDateFromToday(-40));
    await grantPoints(newcomer, 5);
    await openScore(newcomer);
    await findButton('Rank 1, Veteran, 1,000 points, Platinum');

    await pressTab('This month');

    expect(await findButton('Rank 1, Newcomer, 5 points, Bronze')).toBeOnTheScreen();
  });

  it('ranks no one until someone has scored', async () => {
    const [member] = await createScoredMembers({ 'Asha Rao': 0, 'Bala Nair': 0 });

    await openScore(member);

    expect(await findButton('No rank yet, Bala Nair, 0 points, Bronze')).toHaveTextContent(/^–/);
    expect(await findButton(/^You, No rank yet/)).toHaveTextContent(/^–/);
  });

  it('ranks a member without points once someone has scored', async () => {
    const [member] = await createScoredMembers({ 'Asha Rao': 0, 'Bala Nair': 5 });

    await openScore(member);

    expect(await findButton(/^You, Rank 2, 0 points/)).toBeOnTheScreen();
  });

  it('shows an expired member their points and "Not ranked"', async () => {
    const member = await createMember({ membershipExpiry: getDateFromToday(-1) });
    await grantPoints(member, 1200);

    await openScore(member);

    expect(await findButton(/^You, /)).toHaveTextContent(/Not ranked.*Top tier.*1,200/);
  });
});

it('shows no rank on Home until someone has scored', async () => {
  await renderApp(await createMember());

  expect(await screen.findByText('No rank yet')).toBeOnTheScreen();
});

it('opens the list behind a figure in Metrics', async () => {
  const [giver, receiver] = await createChapterMembers({}, {});
  await giveReferral(giver, receiver);
  await openScore(receiver, 'Metrics');

  await pressButton('Referral received');

  expect(await findButton('Rohit Deshmukh')).toBeOnTheScreen();
  expect(screen.getByText('Last 6 months')).toBeOnTheScreen();
});

it('opens the record behind a row of the points history', async () => {
  const [giver, receiver] = await createChapterMembers({}, {});
  await giveReferral(giver, receiver);
  await openScore(giver, 'Points history');

  await pressButton('Referral given');

  expect(await screen.findByText('Rohit Deshmukh')).toBeOnTheScreen();
});

it('explains the thank-you rule with worked amounts', async () => {
  await openScore(await createMember());

  await pressButton('How points work');

  expect(await screen.findByText('₹5,00,000 or more')).toBeOnTheScreen();
});

it('celebrates the referral that reaches a new tier', async () => {
  const [member] = await createScoredMembers({ 'Asha Rao': 195, 'Bala Nair': 0 });
  await renderApp(member);
  await findScore(195);

  await pressButton('Referral');
  await pressTab('Inside');
  await pickMember('Give to', 'Bala Nair');
  await fillField('What they need', 'Diwali gift boxes');
  await pressButton(/^Give referral/);

  expect(await screen.findByText('You’ve reached Silver')).toBeOnTheScreen();
});
