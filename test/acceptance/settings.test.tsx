import { screen } from '@testing-library/react-native';

import { THEMES } from '@/constants/theme';

import { createFakePushGateway } from '../../dev/fakePush';
import { findScore, openSettings, pressButton, pressTab } from '../support/actions';
import { interceptRequests } from '../support/fakeNetwork';
import { createChapterMembers, createMember, runSql } from '../support/fixtures';
import { renderApp } from '../support/renderApp';

it('applies the chosen theme', async () => {
  await renderApp(await createMember());
  await openSettings();

  await pressTab('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: THEMES.dark.colors.text });
});

it('opens the phone’s Settings when notifications are refused', async () => {
  const { links } = await renderApp(await createMember(), { pushGateway: createFakePushGateway('denied') });
  await openSettings();

  await pressButton(/^Off · allow/);

  expect(links.openSettings).toHaveBeenCalled();
});

describe('data deletion', () => {
  it('can be requested and cancelled', async () => {
    const member = await createMember();
    await renderApp(member);
    await openSettings();
    await pressButton('Delete my data');

    await pressButton('Request deletion');
    await screen.findByText(/Your data will be deleted by/);
    await pressButton('Cancel my request');

    await screen.findByRole('button', { name: 'Request deletion' });
    expect(await member.api.get('/deletion-requests/me')).toEqual({ request: null });
  });

  it('is completed from a leader’s queue', async () => {
    const [president, member] = await createChapterMembers({ role: 'president' }, {});
    await member.api.post('/deletion-requests', { id: crypto.randomUUID() });
    await renderApp(president);
    await pressTab('Admin');
    await pressButton('Deletion requests');

    await pressButton('Delete data now');

    await screen.findByText('No open requests');
    expect(await runSql('select full_name from members where id = $1', [member.id])).toEqual([
      { full_name: 'Former member' },
    ]);
  });
});

it('reports a rendering error with the member id, and offers a way back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const member = await createMember();
  interceptRequests((request, forward) => (request.url.endsWith('/home') ? Response.json({}) : forward()));
  const { crashReporter } = await renderApp(member);
  await screen.findByText('Something went wrong');

  interceptRequests();
  await pressButton('Back to Home');

  expect(await findScore(0)).toBeOnTheScreen();
  expect(crashReporter.reports[0]).toMatchObject({ memberId: member.id });
  consoleError.mockRestore();
});
