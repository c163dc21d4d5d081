// Stands in for expo-notifications. `device` is the phone's side: its permission, tray and taps.
import { randomUUID } from 'node:crypto';

const listeners = { received: new Set(), opened: new Set() };
const listen = (kind) => (listener) => {
  listeners[kind].add(listener);
  return { remove: () => listeners[kind].delete(listener) };
};

const notificationOf = (content) => ({ request: { identifier: randomUUID(), content } });

export const device = {
  notificationOf,
  reset: () =>
    Object.assign(device, {
      status: 'undetermined',
      answer: 'granted',
      tray: [],
      lastResponse: null,
    }),
  tap(notification) {
    device.lastResponse = { notification };
    for (const listener of listeners.opened) listener({ notification });
  },
};
device.reset();

export const AndroidImportance = { HIGH: 6 };
export const addNotificationReceivedListener = listen('received');
export const addNotificationResponseReceivedListener = listen('opened');
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;
export const getLastNotificationResponse = () => device.lastResponse;
export const clearLastNotificationResponse = () => (device.lastResponse = null);
export const dismissAllNotificationsAsync = async () => (device.tray = []);

export const getPermissionsAsync = async () => ({
  canAskAgain: device.status === 'undetermined',
  granted: device.status === 'granted',
});

export function requestPermissionsAsync() {
  device.status = device.answer;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync({ content }) {
  const notification = notificationOf(content);
  device.tray.push(notification);
  for (const listener of listeners.received) listener(notification);
}
