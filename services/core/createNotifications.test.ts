import { scheduleNotificationAsync } from 'expo-notifications';
import { createNotifications } from './createNotifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  scheduleNotificationAsync: jest.fn(),
}));

test.each([
  { timeMs: 10_400, expectedMs: 12_000 },
  { timeMs: 70_000, expectedMs: 70_000 },
])(
  'at 10,000 ms, schedules a notification for $timeMs at $expectedMs',
  async ({ timeMs, expectedMs }) => {
    jest.spyOn(Date, 'now').mockReturnValue(10_000);

    await createNotifications().replaceScheduled('shiftAlerts', [
      { id: 'overtime', timeMs, title: 'Overtime', body: '', path: 'shift' },
    ]);

    expect(jest.mocked(scheduleNotificationAsync).mock.lastCall).toMatchObject([
      { trigger: { date: expectedMs } },
    ]);
  },
);
