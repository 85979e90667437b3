import { test } from '../support/test';

const AREAS = [
  { name: 'chapters', path: '/chapters', buttonName: /^Chapters/ },
  { name: 'scoring-settings', path: '/scoring', buttonName: /^Points and tiers/ },
  { name: 'activity-review', path: '/activity-records', buttonName: /^Activity review/ },
  { name: 'deletion-queue', path: '/deletion-requests', buttonName: /^Deletion requests/ },
];

for (const state of ['loading', 'error', 'offline']) {
  test(`admin areas in the ${state} state`, async ({ app }) => {
    const isLoading = state === 'loading';
    for (const path of [...AREAS.map((area) => area.path), '/meetings']) {
      await (isLoading ? app.stallRequests(path) : app.failRequests(path));
    }
    await app.open('lakshmi@example.com');
    await app.pressTab('Admin');
    await app.pressButton(/^Attendance/);
    await app.expectText(/of \d+ marked/);
    await app.setAirplaneMode(state === 'offline');

    await app.pressButton(/of \d+ marked/);
    await app.capture(`meeting-picker-${state}`, { isLoading });
    await app.pressButton(/^Back$/);

    for (const { name, buttonName } of AREAS) {
      await app.pressButton(/^Back$/);
      await app.pressButton(buttonName);
      await app.capture(`${name}-${state}`, { isLoading });
    }
  });
}
