import { randomUUID } from 'expo-crypto';
import { draftOf, editDraft, useDrafts } from '../../store/slices/chat';
import { dropQueuedPhoto, keepQueuedPhoto } from '../outbox/queued-photos';
import { onAccountClose } from '../session/account';
import { saveWithAccount } from '../session/saved-store';
import { withRoom } from '../storage/make-room';
import { hasShape, isRecord } from '../storage/stored-shape';

/** Copies a picked photo to durable storage, in place of the draft's last. Null removes it. */
export async function setDraftPhoto(conversationId: string, uri: string | null): Promise<void> {
  const photoId = `draft-${randomUUID()}`;
  if (uri) await withRoom(() => keepQueuedPhoto(photoId, uri));
  const replaced = draftOf(conversationId).photoId;
  editDraft(conversationId, { photoId: uri && photoId });
  if (replaced) await dropQueuedPhoto(replaced);
}

function holdsDrafts(saved: unknown): boolean {
  return isRecord(saved) && hasShape(Object.values(saved), [{ text: 'string?' }]);
}

export function wireSavedDrafts(): void {
  saveWithAccount(useDrafts, 'drafts', holdsDrafts);
  onAccountClose(async (_, reason) => {
    const photoIds = Object.values(useDrafts.getState()).flatMap(({ photoId }) => photoId ?? []);
    useDrafts.setState({}, true);
    if (reason !== 'expired') await Promise.all(photoIds.map(dropQueuedPhoto));
  });
}
