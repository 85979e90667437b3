import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { NEEDS_CONNECTION_MESSAGE } from '@/constants/messages';

import { dropResponse, interceptRequests } from './fakeNetwork';

/** Waits for the enabled control that has `role` and `name`, and presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = (name) => pressControl('button', name);
/** A tab, a chip or a segment. */
export const pressTab = (name) => pressControl('tab', name);

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pickMember(fieldLabel, fullName) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await pressButton(fullName);
}

/** Sets a date field to `YYYY-MM-DD`, or a time field to `HH:mm`. */
export async function pickDateOrTime(fieldLabel, value) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await fillField('Picker value', value);
}

export function findScore(points) {
  return screen.findByLabelText(`Biz Score ${points}`);
}

/** Waits until the cache that is stored on the phone contains each of `texts`. */
export function waitForPersistedCache(member, ...texts) {
  return waitFor(async () => {
    const cache = await AsyncStorage.getItem(`mandali.cache.${member.id}`);
    for (const text of texts) expect(cache).toContain(text);
  });
}

/** Waits until the last of the queries that the app prefetches for offline use is stored. */
export function waitForOfflineData(member) {
  return waitForPersistedCache(member, '"leaderboard"');
}

/** From Home. */
export async function openSettings() {
  await pressButton('Your profile');
  await pressButton('Settings');
}

/** From Home. */
export async function signOut() {
  await openSettings();
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Send code' });
}

/** From any tab. */
export async function openAdminArea(title) {
  await pressTab('Admin');
  await pressButton(new RegExp(`^${title}`));
}

export function refreshHome() {
  // Home's is the first: it stays mounted under every other screen.
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl)[0], 'refresh');
}

/** Submits a form that needs a connection. The server saves it, but the form stays open with an error. */
export async function submitWithLostResponse(buttonName) {
  interceptRequests(dropResponse);
  await pressButton(buttonName);
  await screen.findByText(NEEDS_CONNECTION_MESSAGE);
  interceptRequests();
}

/** Puts the phone's clock ahead for the rest of the test. Timers and the server keep real time. */
export function advanceClock(durationMs) {
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + durationMs);
}

afterEach(() => {
  if (jest.isMockFunction(Date.now)) Date.now.mockRestore();
});
