import { Platform } from 'react-native';

import { buildPermission, installExpoModule, setSystemVersion } from '../../../test/support/nativeModules';

// From CalendarModule.swift and CreateEventContract.kt.
const nativeCalendar = installExpoModule('ExpoCalendar', {
  requestCalendarPermissionsAsync: jest.fn(),
  createEventInCalendarAsync: jest.fn(async () => ({ action: Platform.OS === 'ios' ? 'canceled' : 'done', id: null })),
});
const { calendar } = jest.requireActual('./calendar');

const event = {
  title: 'Pune Pioneers meeting',
  location: 'Godavari Hall',
  startDate: new Date('2027-01-14T07:30+05:30'),
  endDate: new Date('2027-01-14T09:00+05:30'),
};

beforeEach(() => setSystemVersion({ ios: '17.0', android: 24 }));

it('opens the event editor with dates in the format that the native module parses', async () => {
  expect(await calendar.presentEvent(event)).toBe('presented');
  expect(nativeCalendar.createEventInCalendarAsync).toHaveBeenCalledWith({
    ...event,
    startDate: '2027-01-14T02:00:00.000Z',
    endDate: '2027-01-14T03:30:00.000Z',
  });
});

it('asks for no permission', async () => {
  await calendar.presentEvent(event);

  expect(nativeCalendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  it.each([
    ['granted', 'presented', 1],
    ['denied', 'denied', 0],
  ])('reports %s access on iOS 16 as %s', async (status, expectedResult, expectedEditorCount) => {
    setSystemVersion({ ios: '16.7.2' });
    nativeCalendar.requestCalendarPermissionsAsync.mockResolvedValueOnce(buildPermission(status));

    expect(await calendar.presentEvent(event)).toBe(expectedResult);
    expect(nativeCalendar.createEventInCalendarAsync).toHaveBeenCalledTimes(expectedEditorCount);
  });
}
