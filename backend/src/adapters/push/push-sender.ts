import type { DevicePlatform } from '@nightlife/contract/enums';
import type { AppNotification } from '@nightlife/contract/schemas/notification';
import { z } from 'zod';

/** One notification for one person. */
export interface Push {
  userId: string;
  notification: AppNotification;
  devices: { token: string; platform: DevicePlatform }[];
}

/** A token in neither list was passed over, as for a platform that the sender does not serve. */
export const pushOutcome = z.object({
  /** Tokens whose push service has taken the notification, and will deliver it. */
  accepted: z.array(z.string()),
  /** Tokens that will never work again. The server forgets them. */
  unregistered: z.array(z.string()),
});
type PushOutcome = z.infer<typeof pushOutcome>;

/** What the default export of `PUSH_MODULE` returns, given `{ log }`. */
export interface PushSender {
  /** Throwing means "try again later", so the same push can arrive twice. */
  send(push: Push): Promise<PushOutcome>;
}
