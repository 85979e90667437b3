import { test } from '../support/test';

const AREAS = [
  { name: 'chapters', path: '/chapters', buttonName: /^Chapters/ },
  { name: 'scoring-settings', path: '/scoring', buttonName: /^Points and tiers/ },
  { name: 'activity-review', path: '/activity-records', buttonName: /^Activity review/ },
  { name: 'deletion-queue', path: '/deletion-requests', buttonName: /^Deletion requests/ },
  { name: 'meeting-picker', path: '/meetings', parentButtonName: /^Attendance/, buttonName: /of \d+\smarked/ },
];

for (const { name, path, parentButtonName, buttonName } of AREAS) {
  for (const state of ['loading', 'error', 'offline']) {
    test(`${name} in the ${state} state`, async ({ app }) => {
      const isLoading = state === 'loading';
      await (isLoading ? app.stallRequests(path) : app.failRequests(path));
      await app.open('lakshmi@example.com');
      await app.pressTab('Admin');
      if (parentButtonName) await app.pressButton(parentButtonName);
      await app.expectText(buttonName);
      await app.setAirplaneMode(state === 'offline');
      await app.pressButton(buttonName);
      await app.capture(`${name}-${state}`, { isLoading });
    });
  }
}
