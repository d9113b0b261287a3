/** What expo-notifications has been asked to show, by identifier. */
export const scheduledNotices = new Map();

export const notificationsStandIn = {
  SchedulableTriggerInputTypes: {DATE: 'date'},
  setNotificationHandler: () => undefined,
  requestPermissionsAsync: jest.fn(async () => ({granted: true})),
  scheduleNotificationAsync: async ({identifier, content, trigger}) => void scheduledNotices.set(identifier, {...content, at: trigger.date}),
  cancelScheduledNotificationAsync: async (identifier) => void scheduledNotices.delete(identifier),
};
