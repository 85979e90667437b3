import { test as base, expect } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { createSession, getApiUrl, waitForStableDate } from '../../test/support/fixtures';

/** The insets of a phone with a notch and a home indicator. */
const SAFE_AREA_INSETS = { top: 44, bottom: 24 };

function createAppDriver(page) {
  const getControl = (role, name) => page.getByRole(role, { name }).filter({ visible: true }).first();
  const pressControl = (role, name) => getControl(role, name).click();
  const matchPath = (path) => (url) => url.pathname === path;

  return {
    /** Opens the preview, signed in as `email` if given. */
    async open(email = undefined) {
      if (email) {
        const tokens = JSON.stringify(await createSession(email));
        await page.goto(`${getApiUrl()}/health`);
        await page.evaluate((value) => localStorage.setItem('mandali.tokens', value), tokens);
      }
      await page.goto(getApiUrl());
    },
    pressControl,
    /** A string `name` matches any part of the accessible name; the first visible match is pressed. */
    pressButton: (name) => pressControl('button', name),
    pressTab: (name) => pressControl('tab', name),
    fillField: (label, text) => page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text),
    expectText: (text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
    async pickDateOrTime(fieldLabel, value) {
      await pressControl('button', `${fieldLabel}:`);
      await page.getByLabel(/^Choose a (date|time)$/).fill(value);
      await pressControl('button', /^Done$/);
    },
    setAirplaneMode: (isEnabled) => page.context().setOffline(isEnabled),
    /** Leaves requests for `path` unanswered, which keeps a screen in its loading state. */
    stallRequests: (path) => page.route(matchPath(path), () => undefined),
    failRequests: (path) =>
      page.route(matchPath(path), (route) =>
        route.fulfill({
          status: 500,
          json: { code: 'internalError', message: 'Something went wrong on our side. Please try again.' },
        }),
      ),
    restoreRequests: () => page.unrouteAll(),
    capture: (name, options = {}) => captureScreen(page, name, options),
  };
}

export const test = base.extend({
  // A fixture with its own timeout does not count towards the test's.
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  stableDate: [({}, provide) => waitForStableDate().then(provide), { auto: true, timeout: 180_000 }],
  app: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    page.on('dialog', (dialog) => dialog.accept());
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await provide(createAppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
