import type { CardKind } from '@nightlife/contract/rules/chat';
import type { Person } from '@nightlife/contract/schemas/person';
import { t } from 'i18next';
import { Linking } from 'react-native';
import { viewerId } from '../../queries/chat-cache';
import { savedFriend } from '../../queries/radar';
import { savedServerInfo } from '../../queries/server-info';
import { serverUrl } from '../../services/api/server-url';
import { openPath } from '../../store/slices/links';
import { confirm, showToast } from '../../store/slices/overlays';

const CARD_PATHS: Record<CardKind, string> = { post: 'posts', venue: 'venues', party: 'parties' };

export function openCard({ kind, id }: { kind: CardKind; id: string }): void {
  openPath(`/${CARD_PATHS[kind]}/${id}`);
}

function isOurs({ origin }: URL): boolean {
  return [serverUrl(), savedServerInfo()?.publicUrl].some(
    (own) => own && new URL(own).origin === origin,
  );
}

/** Our own links open in the app. A stranger's outside link first shows where it really leads. */
export async function openLink(url: URL, sender: Person | null): Promise<void> {
  if (isOurs(url)) return openPath(url.pathname + url.search);

  const isKnown = sender && (sender.id === viewerId() || savedFriend(sender.id));
  const question = {
    title: t('chat.link.title', { host: url.host }),
    message: t('chat.link.message'),
    confirmLabel: t('chat.link.open'),
  };
  if (!isKnown && !(await confirm(question))) return;
  await Linking.openURL(url.href).catch(() =>
    showToast({ message: t('chat.link.failed'), tone: 'error' }),
  );
}
