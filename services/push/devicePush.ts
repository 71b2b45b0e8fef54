import { runNameSchema } from '@weftwatch/domain/contracts/shifts';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import { i18n } from '@/locales';

import type { PushService } from './pushService';

// The app config names this channel as the default.
const CHANNEL = 'alerts';

const tapSchema = z.object({ alertId: z.string(), brief: runNameSchema }).partial();

export const devicePush = (): PushService => {
  // Without a handler, a push that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    register: async () => {
      // Android asks for permission only once the app has a channel.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL, {
          name: i18n.t('alerts.title'),
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      if (!(await Notifications.requestPermissionsAsync()).granted) return null;
      // It rejects in a build that has no push keys.
      return Notifications.getDevicePushTokenAsync().then(
        (token) => String(token.data),
        () => null,
      );
    },

    onOpen: (listener) => {
      const open = ({ notification }: Notifications.NotificationResponse) => {
        Notifications.clearLastNotificationResponse();
        const { alertId, brief } =
          tapSchema.safeParse(notification.request.content.data).data ?? {};
        listener(alertId, brief);
      };
      const coldStart = Notifications.getLastNotificationResponse();
      if (coldStart) open(coldStart);
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },

    permission: async () => (await Notifications.getPermissionsAsync()).status,
  };
};
