import * as Notifications from 'expo-notifications';
import type {Notifier} from './Notifier';

// Without a handler, a notice that falls due while the app is open is never shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false}),
});

export const localNotifier: Notifier = {
  async schedule({id, title, body, at}) {
    const trigger = {type: Notifications.SchedulableTriggerInputTypes.DATE, date: at} as const;
    await Notifications.scheduleNotificationAsync({identifier: id, content: {title, body, sound: true}, trigger});
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
};
