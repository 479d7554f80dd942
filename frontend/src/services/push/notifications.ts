import { useChatOnScreen } from '../../store/slices/chat';
import { onCatchUp, onLiveEvent } from '../connection/live-events';
import type { Account } from '../session/account';
import { dismissAlerts, showAlert, startAlerts } from './alerts';
import type { PushGateway } from './push-gateway';

/** Alerts an account through a gateway. Returns the function that stops it and clears its alerts. */
export function startNotifications(account: Account, gateway: PushGateway): () => void {
  let isRegistered = false;

  async function register(): Promise<void> {
    if (isRegistered || account.closed.aborted) return;
    try {
      await gateway.registerDevice(await gateway.getToken(account));
      isRegistered = true;
    } catch {
      // The next connection tries again.
    }
  }
  void register();

  const stops = [
    startAlerts(),
    onCatchUp(register),
    gateway.onNotification(async (notification) => {
      const { conversationId } = notification;
      if (conversationId && conversationId === useChatOnScreen.getState().conversationId) return;
      await showAlert(notification).catch(console.warn);
    }),
    useChatOnScreen.subscribe(({ conversationId }) => {
      if (conversationId) dismissAlerts({ conversationId }).catch(console.warn);
    }),
    onLiveEvent('notification.withdrawn', ({ ids }) =>
      Promise.all(ids.map((id) => dismissAlerts({ id }))),
    ),
    onLiveEvent('conversation.lost', ({ conversationId }) => dismissAlerts({ conversationId })),
    onLiveEvent(
      'message.status',
      ({ messageId, status }) => status !== 'sent' && dismissAlerts({ messageId }),
    ),
  ];

  return () => {
    stops.forEach((stop) => stop());
    if (account.closed.aborted) dismissAlerts().catch(console.warn);
  };
}
