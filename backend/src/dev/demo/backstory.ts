import type { Context } from '../../context';
import { openDirectChat } from '../../services/chat/direct-chats';
import { sendMessage } from '../../services/chat/send-message';
import { newId } from '../../services/plumbing/ids';
import { fileReport } from '../../services/moderation/file-report';
import { watchVenue } from '../../services/radar/radar-venues';
import type { Night } from './night';
import { postMoment } from './posts';
import { inThePast, withoutAlerts } from './stagecraft';
import type { Troupe } from './troupe';

/** What the leads have done before the visitor arrives. It is written once. */
export async function writeBackstory(
  context: Context,
  troupe: Troupe,
  night: Night,
): Promise<void> {
  const { maya, leo } = troupe;
  await watchVenue(context, maya, night.club.id);
  await watchVenue(context, maya, night.bar.id);
  await watchVenue(context, leo, night.rooftop.id);

  await fillModerationQueue(context, troupe, night);

  const chat = await openDirectChat(context, leo, { userId: maya.id });
  const lines = [
    [64, leo, 'Out tonight?'],
    [61, maya, `Got two tickets for ${night.club.name}. You in?`],
    [16, leo, 'Obviously. Meet you at the door'],
  ] as const;
  await withoutAlerts(context, [maya, leo], chat.id, async () => {
    for (const [minutesAgo, sender, body] of lines) {
      await inThePast(context, minutesAgo, (past) =>
        sendMessage(past, sender, chat.id, { clientId: newId(), body }),
      );
    }
  });
}

/** Two reports, one short of hiding the post. */
async function fillModerationQueue(
  context: Context,
  { crowd }: Troupe,
  night: Night,
): Promise<void> {
  const [spammer, ...witnesses] = crowd.slice(-4, -1);
  if (!spammer) return;
  const caption = 'CHEAP TICKETS for every club in town!!! Message me, pay by gift card';
  const advert = await postMoment(
    context,
    night,
    { spot: 'basement', minutesAgo: 150, occupancy: 'quiet', vibe: 'lame', caption },
    spammer,
  );
  if (!advert) return;
  const reasons = ['Spam or a scam', 'I am in this photo'];
  for (const [index, witness] of witnesses.entries()) {
    await fileReport(context, witness, {
      targetKind: 'post',
      targetId: advert.id,
      reason: reasons[index] ?? '',
    });
  }
}
