import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'updates';

const noticeOf = ({ request }) => ({ ...request.content.data, id: request.identifier });

const listening = (subscription) => () => subscription.remove();

/**
 * The PushChannel: `register`, `onReceive` and `onOpen`. Handlers get `{id, userId, kind, targetId}`,
 * where the kind is `offer`, `booking` or `message`. This local version has no service behind it:
 * the running app feeds it through `show`.
 */
export const pushChannel = {
  /** Asks for permission where the system allows. `name` is shown in Android's settings. */
  async register(name) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
    // Android says `denied` even before it has asked, so the status alone will not do.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },

  onReceive: (handler) =>
    listening(Notifications.addNotificationReceivedListener((n) => handler(noticeOf(n)))),

  /** A notification that was opened before there was a handler goes to the first one, once. */
  onOpen(handler) {
    function handleResponse({ notification }) {
      Notifications.clearLastNotificationResponse();
      handler(noticeOf(notification));
    }
    const early = Notifications.getLastNotificationResponse();
    if (early) handleResponse(early);
    return listening(Notifications.addNotificationResponseReceivedListener(handleResponse));
  },

  async show({ title, body, ...data }) {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  clear: () => Notifications.dismissAllNotificationsAsync(),
};
