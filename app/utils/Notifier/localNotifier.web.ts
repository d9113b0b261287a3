import type {Notifier} from './Notifier';

const timers = new Map<string, ReturnType<typeof setTimeout>>();

/** A browser cannot schedule a notice, so it shows only while the tab is open. */
export const localNotifier: Notifier = {
  async schedule({id, title, body, at}) {
    clearTimeout(timers.get(id));
    timers.set(id, setTimeout(() => new Notification(title, {body, tag: id}), at - Date.now()));
  },
  async cancel(id) {
    clearTimeout(timers.get(id));
  },
  // Safari on an iPhone has no notifications in a tab.
  requestPermission: async () => 'Notification' in window && await Notification.requestPermission() === 'granted',
};
