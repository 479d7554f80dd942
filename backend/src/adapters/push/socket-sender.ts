import type { AppNotification } from '@nightlife/contract/schemas/notification';
import type { PushSender } from './push-sender';

/** Reaches open apps alone. It accepts no token, since only the app can say that it got one. */
export function createSocketSender(
  emit: (userId: string, notification: AppNotification) => void,
): PushSender {
  return {
    async send({ userId, notification }) {
      emit(userId, notification);
      return { accepted: [], unregistered: [] };
    },
  };
}
