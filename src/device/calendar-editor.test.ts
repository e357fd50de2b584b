import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { openCalendarEditor } from './calendar-editor';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = {
  title: 'Interview',
  notes: 'Mercury hora',
  start: Date.parse('2027-01-20T01:40:00Z'),
  end: Date.parse('2027-01-20T02:10:00Z'),
  timeZone: 'Asia/Kolkata',
};

function setPlatform(operatingSystem, version) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

afterEach(() => jest.clearAllMocks());

it('pre-fills the editor with the event', async () => {
  setPlatform('ios', '18.2');

  await openCalendarEditor(EVENT);

  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Interview',
    notes: 'Mercury hora',
    startDate: new Date('2027-01-20T01:40:00Z'),
    endDate: new Date('2027-01-20T02:10:00Z'),
    timeZone: 'Asia/Kolkata',
  });
});

it.each([
  ['ios', '17.0'],
  ['android', 34],
])('requests no permission on %s %s', async (operatingSystem, version) => {
  setPlatform(operatingSystem, version);

  await openCalendarEditor(EVENT);

  expect(Calendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  ['opened', true],
  ['permissionDenied', false],
])('returns %s on iOS 16 when granted is %s', async (expected, granted) => {
  setPlatform('ios', '16.7.2');
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted });

  await expect(openCalendarEditor(EVENT)).resolves.toBe(expected);
});

it('rejects when no calendar app is installed', async () => {
  setPlatform('android', 34);
  Calendar.createEventInCalendarAsync.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(openCalendarEditor(EVENT)).rejects.toThrow('No Activity found');
});
