import * as Notifications from 'expo-notifications';
import { i18n } from '@i18n/i18n';
import type { Notice, SystemNotices } from './notice.types';

const channelId = 'news';

// This applies while the app is in front, where a toast takes the banner's place.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const systemNotices: SystemNotices = {
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted ? 'granted' : canAskAgain ? 'askable' : 'denied';
  },

  async askPermission() {
    // Android asks only once a channel exists.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: i18n.t('notifications:channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
  },

  async show(notice) {
    if ((await systemNotices.permission()) !== 'granted') return;
    await Notifications.scheduleNotificationAsync({
      identifier: notice.projectId,
      content: { title: notice.title, body: notice.body, sound: true, data: { notice } },
      trigger: { channelId },
    });
  },

  onTap(handler) {
    function handle(response: Notifications.NotificationResponse | null) {
      const notice = response?.notification.request.content.data?.notice;
      if (!notice) return;
      Notifications.clearLastNotificationResponse();
      handler(notice as Notice);
    }
    // The tap that started the app came before anyone listened.
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
