import { screen, waitFor } from '@testing-library/react-native';

import {
  advanceClock,
  findScore,
  pressButton,
  pressTab,
  refreshHome,
  waitForOfflineData,
  waitForPersistedCache,
} from '../support/actions';
import { dropRequest, interceptRequests, setAirplaneMode } from '../support/fakeNetwork';
import {
  createChapterMembers,
  createMember,
  createPair,
  DAY_MS,
  getDateFromToday,
  giveReferral,
  runSql,
} from '../support/fixtures';
import { addHighlight } from '../support/highlightFixtures';
import { saveSelfReferral } from '../support/referralActions';
import { renderApp, restartApp } from '../support/renderApp';

const EXPIRY_MESSAGE = 'Membership expired – contact your chapter';

async function renderPendingReferral() {
  await renderApp(await createMember());
  await findScore(0);
  await setAirplaneMode(true);
  await saveSelfReferral();
  await screen.findByText('Pending');
}

describe('the order of the highlights', () => {
  const findFirstSlideLabel = async () => (await screen.findByLabelText(/highlight 1 of 2$/)).props.accessibilityLabel;

  async function renderTwoHighlights() {
    const president = await createMember({ role: 'president' });
    await Promise.all(['Annual dinner', 'Pitch workshop'].map((title) => addHighlight(president, { title })));
    await renderApp(president);
    return findFirstSlideLabel();
  }

  it('changes on pull to refresh', async () => {
    const initialLabel = await renderTwoHighlights();

    refreshHome();

    expect(await findFirstSlideLabel()).not.toBe(initialLabel);
  });

  it('stays when a write updates Home', async () => {
    const initialLabel = await renderTwoHighlights();

    await saveSelfReferral();
    await findScore(10);

    expect(await findFirstSlideLabel()).toBe(initialLabel);
  });
});

it('draws cached highlights offline, without those that have since ended', async () => {
  const president = await createMember({ role: 'president' });
  await addHighlight(president, { title: 'Annual dinner', endsOn: getDateFromToday(1) });
  await addHighlight(president, { title: 'Pitch workshop', endsOn: getDateFromToday(9) });
  const dependencies = await renderApp(president);
  await waitForPersistedCache(president, 'Annual dinner');
  await setAirplaneMode(true);

  advanceClock(2 * DAY_MS);
  restartApp(dependencies);

  expect(await screen.findByLabelText('Pitch workshop, highlight 1 of 1')).toBeOnTheScreen();
});

it('refreshes the bell and the waiting list with one request', async () => {
  const [giver, receiver] = await createChapterMembers({ fullName: 'Asha Rao' }, {});
  await renderApp(receiver);
  await waitForOfflineData(receiver);
  await giveReferral(giver, receiver);
  interceptRequests((request, forward) => (request.url.endsWith('/home') ? forward() : dropRequest()));

  refreshHome();

  expect(await screen.findByRole('button', { name: '1 referral is waiting' })).toHaveTextContent(/From Asha, today/);
  expect(screen.getByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
});

it.each(['1 referral is waiting', 'Referral from Asha Rao'])('opens the referral from the row "%s"', async (title) => {
  const [giver, receiver] = await createChapterMembers({ fullName: 'Asha Rao' }, {});
  await giveReferral(giver, receiver);
  await renderApp(receiver);

  await pressButton(title);

  expect(await screen.findByText('Office fit-out, 4,000 sq ft, by April')).toBeOnTheScreen();
});

it('refreshes an open list when its answer has a new notification', async () => {
  const [giver, receiver] = await createPair();
  await renderApp(receiver);
  await pressTab('Activity');
  await pressTab('Received');
  await screen.findByText('No referrals received yet');
  await giveReferral(giver, receiver, { need: 'A new need' });

  refreshHome();

  expect(await screen.findByText('A new need')).toBeOnTheScreen();
});

it('stops counting a waiting referral that was marked as contacted offline', async () => {
  const [giver, receiver] = await createPair();
  await giveReferral(giver, receiver);
  await giveReferral(giver, receiver, { contactName: 'Imran Qureshi' });
  await renderApp(receiver);
  await waitForOfflineData(receiver);
  await setAirplaneMode(true);

  await pressButton(/Imran Qureshi/);
  await pressButton('Mark contacted');
  await pressButton('Back');

  expect(await screen.findByText('1 referral is waiting')).toBeOnTheScreen();
});

it('replaces a Pending row with the saved record after reconnecting', async () => {
  await renderPendingReferral();

  await setAirplaneMode(false);

  await findScore(10);
  expect(screen.getByRole('button', { name: 'Self referral' })).toHaveTextContent(/\+10/);
});

it('leads from a failed entry to the outbox', async () => {
  await renderPendingReferral();
  interceptRequests(() => Response.json({ code: 'conflict', message: 'This was refused' }, { status: 409 }));

  await setAirplaneMode(false);
  await pressButton('1 item couldn’t be sent');

  expect(await screen.findByText(/This was refused/)).toBeOnTheScreen();
});

it('opens a quick-add form although Home failed to load', async () => {
  const failure = { code: 'invalidInput', message: 'Home is unavailable' };
  interceptRequests((request, forward) =>
    request.url.endsWith('/home') ? Response.json(failure, { status: 400 }) : forward(),
  );
  await renderApp(await createMember());
  await screen.findByText('This didn’t load');

  await pressButton('Referral');

  expect(await screen.findByLabelText('What they need')).toBeOnTheScreen();
});

describe('membership', () => {
  const createExpiredMember = async () => {
    const treasury = { role: 'treasury', fullName: 'Farhan Shaikh', phone: '+919000000731' };
    return (await createChapterMembers({ membershipExpiry: getDateFromToday(-1) }, treasury))[0];
  };

  it.each([
    [30, 1],
    [31, 0],
  ])('that ends in %i days has %i warning', async (dayCount, expectedCount) => {
    await renderApp(await createMember({ membershipExpiry: getDateFromToday(dayCount) }));
    await findScore(0);

    expect(screen.queryAllByText(/^Membership ends/)).toHaveLength(expectedCount);
  });

  it('that has expired offers a call to the Treasury', async () => {
    const { links } = await renderApp(await createExpiredMember());

    await pressButton('Call Farhan (Treasury)');

    expect(links.openUrl).toHaveBeenCalledWith('tel:+919000000731');
  });

  it('that is renewed loses the expiry message on refresh', async () => {
    const member = await createExpiredMember();
    await renderApp(member);
    await findScore(0);
    expect(screen.getByText(EXPIRY_MESSAGE)).toBeOnTheScreen();
    await runSql('update members set membership_expiry = current_date + 365 where id = $1', [member.id]);

    refreshHome();

    await waitFor(() => expect(screen.queryAllByText(EXPIRY_MESSAGE).length).toBe(0));
  });
});
