import type { AppNotification } from '@nightlife/contract/schemas/notification';
import { createURL, openURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { useChatOnScreen } from '../../store/slices/chat';
import { isAbout, notificationPath, type AlertSubject } from './notification-path';

const CHANNELS = ['chats', 'updates'] as const;

/** Android shows nothing without a channel, and asks for permission only once one exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    CHANNELS.map((id) =>
      Notifications.setNotificationChannelAsync(id, {
        name: t(`notifications.channels.${id}`),
        importance: Notifications.AndroidImportance.HIGH,
      }),
    ),
  );
}

/** Android reports "denied" before it has ever asked, so only `canAskAgain` tells the two apart. */
export async function askToNotify(): Promise<void> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return;
  await createChannels();
  await Notifications.requestPermissionsAsync();
}

export async function canAlert(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function showAlert({ id, title, body, ...target }: AppNotification): Promise<void> {
  if (!(await canAlert())) return;
  await createChannels();
  // iOS stores the data as a property list, which has no null.
  const data = Object.fromEntries(Object.entries(target).filter(([, value]) => value !== null));
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { channelId: data.conversationId ? 'chats' : 'updates' },
  });
}

/** Clears the alerts about a subject, or all of them. */
export async function dismissAlerts(subject: AlertSubject = {}): Promise<void> {
  const presented = await Notifications.getPresentedNotificationsAsync();
  await Promise.all(
    presented
      .filter(({ request }) =>
        isAbout({ id: request.identifier, ...request.content.data }, subject),
      )
      .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
  );
}

function follow({ notification }: Notifications.NotificationResponse): void {
  // Left in place, the tap would open its chat again after the next sign-in or reload.
  Notifications.clearLastNotificationResponse();
  const path = notificationPath(notification.request.content.data ?? {});
  openURL(createURL(path)).catch(console.warn);
}

/** Follows taps, the one that launched the app included. Returns the function that stops it. */
export function startAlerts(): () => void {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const { conversationId } = useChatOnScreen.getState();
      const show = !conversationId || request.content.data?.conversationId !== conversationId;
      return {
        shouldShowBanner: show,
        shouldShowList: show,
        shouldPlaySound: show,
        shouldSetBadge: false,
      };
    },
  });

  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) follow(launchedBy);
  const taps = Notifications.addNotificationResponseReceivedListener(follow);
  return () => taps.remove();
}
