// The .tsx extension runs this file under both the iOS and the Android preset.
import { requireNativeModule } from 'expo-modules-core';
import { Platform } from 'react-native';

import { expoCalendar } from './expoCalendar';

// Only the native module is replaced, so the library's own JavaScript runs.
jest.mock('expo-modules-core', () => {
  const actual = jest.requireActual('expo-modules-core');
  const calendarModule = {
    getCalendarPermissionsAsync: jest.fn(),
    requestCalendarPermissionsAsync: jest.fn(),
    getDefaultCalendarAsync: jest.fn(),
    getCalendarsAsync: jest.fn(),
    getEventByIdAsync: jest.fn(),
    saveEventAsync: jest.fn(),
    deleteEventAsync: jest.fn(),
  };
  return {
    ...actual,
    requireNativeModule: (name: string) =>
      name === 'ExpoCalendar' ? calendarModule : actual.requireNativeModule(name),
  };
});

const nativeModule = requireNativeModule('ExpoCalendar');

const EVENT = {
  title: 'Fernwell: Core pilates',
  startsAt: '2027-01-14T08:00:00.000Z',
  endsAt: '2027-01-14T08:10:00.000Z',
  url: 'fernwell://sessions/abc',
};
const EVENT_DETAILS = { title: EVENT.title, startDate: EVENT.startsAt, endDate: EVENT.endsAt };
const NOT_FOUND_ERROR = Object.assign(new Error('Event with id 7 could not be found'), {
  code: Platform.select({ ios: 'ERR_EVENT_NOT_FOUND', android: 'E_EVENT_NOT_FOUND' }),
});

const buildCalendar = (id: string, fields = {}) => ({
  id,
  allowsModifications: true,
  isVisible: true,
  isPrimary: false,
  ...fields,
});
const getSavedEvent = () => nativeModule.saveEventAsync.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getDefaultCalendarAsync.mockResolvedValue({ id: 'default' });
  nativeModule.getCalendarsAsync.mockResolvedValue([buildCalendar('personal')]);
  nativeModule.saveEventAsync.mockImplementation(async ({ id }: { id?: string }) => id ?? 'new');
});

test('checking the permission shows no prompt', async () => {
  nativeModule.getCalendarPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await expoCalendar.hasPermission()).toBe(false);
  expect(nativeModule.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])('a request resolves with granted = %s', async (granted) => {
  nativeModule.requestCalendarPermissionsAsync.mockResolvedValue({ granted });
  expect(await expoCalendar.requestPermission()).toBe(granted);
});

test("an event goes into the platform's calendar, with a link on iOS", async () => {
  expect(await expoCalendar.saveEvent(EVENT)).toBe('new');
  expect(getSavedEvent()).toEqual(
    Platform.select<object>({
      ios: { ...EVENT_DETAILS, calendarId: 'default', url: 'fernwell://sessions/abc' },
      android: { ...EVENT_DETAILS, calendarId: 'personal' },
    }),
  );
});

test('an update keeps the alarms, location and notes that the user added', async () => {
  const userFields = { alarms: [{ relativeOffset: -30 }], location: 'Home', notes: 'Blue mat' };
  nativeModule.getEventByIdAsync.mockResolvedValue({ id: '7', ...userFields });
  expect(await expoCalendar.saveEvent(EVENT, '7')).toBe('7');
  expect(getSavedEvent()).toEqual({ id: '7', ...EVENT_DETAILS, ...userFields });
});

test('updating an event that the user deleted creates a new one', async () => {
  nativeModule.getEventByIdAsync.mockRejectedValue(NOT_FOUND_ERROR);
  expect(await expoCalendar.saveEvent(EVENT, '7')).toBe('new');
});

test('an event is deleted by its id', async () => {
  nativeModule.getEventByIdAsync.mockResolvedValue({ id: '7' });
  await expoCalendar.deleteEvent('7');
  expect(nativeModule.deleteEventAsync).toHaveBeenCalledWith({ id: '7' }, { futureEvents: false });
});

test('deleting an event that the user already deleted does nothing', async () => {
  nativeModule.getEventByIdAsync.mockRejectedValue(NOT_FOUND_ERROR);
  await expoCalendar.deleteEvent('7');
  expect(nativeModule.deleteEventAsync).not.toHaveBeenCalled();
});

test('a failed lookup is not mistaken for a deleted event', async () => {
  nativeModule.getEventByIdAsync.mockRejectedValue(new Error('permission is missing'));
  await expect(expoCalendar.deleteEvent('7')).rejects.toThrow('permission is missing');
});

if (Platform.OS === 'android') {
  const holidays = buildCalendar('holidays', { allowsModifications: false, isPrimary: true });
  const hidden = buildCalendar('hidden', { isVisible: false, isPrimary: true });
  const family = buildCalendar('family');

  test.each([
    ['primary', [holidays, hidden, family, buildCalendar('primary', { isPrimary: true })]],
    ['family', [holidays, hidden, family]],
    ['hidden', [holidays, hidden]],
  ])('Android chooses the %s calendar', async (expectedId, calendars) => {
    nativeModule.getCalendarsAsync.mockResolvedValue(calendars);
    await expoCalendar.saveEvent(EVENT);
    expect(getSavedEvent().calendarId).toBe(expectedId);
  });

  test('Android without a writable calendar rejects', async () => {
    nativeModule.getCalendarsAsync.mockResolvedValue([holidays]);
    await expect(expoCalendar.saveEvent(EVENT)).rejects.toThrow('no writable calendar');
  });
}
