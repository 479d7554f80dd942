import type { CardKind } from '@nightlife/contract/rules/chat';
import type { Person } from '@nightlife/contract/schemas/person';
import { t } from 'i18next';
import { Linking } from 'react-native';
import { viewerId } from '../../queries/chat-cache';
import { savedFriend } from '../../queries/radar';
import { serverUrl } from '../../services/api/server-url';
import { openPath } from '../../store/slices/links';
import { confirm, showToast } from '../../store/slices/overlays';

const CARD_PATHS: Record<CardKind, string> = { post: 'posts', venue: 'venues', party: 'parties' };

export function openCard({ kind, id }: { kind: CardKind; id: string }): void {
  openPath(`/${CARD_PATHS[kind]}/${id}`);
}

/** A phone's `URL` keeps a host's look-alike letters, which a browser's spells out. */
export function shownHost(url: URL): string {
  return encodeURI(url.host);
}

/** Our own links open in the app. A stranger's outside link first shows where it really leads. */
export async function followLink(
  url: URL,
  sender: Person | null,
  publicUrl: string,
): Promise<void> {
  const isOurs = [serverUrl(), publicUrl].some((own) => new URL(own).origin === url.origin);
  if (isOurs) return openPath(url.pathname + url.search);

  const isKnown = sender && (sender.id === viewerId() || savedFriend(sender.id));
  const question = {
    title: t('chat.link.title', { host: shownHost(url) }),
    message: t('chat.link.message'),
    confirmLabel: t('chat.link.open'),
  };
  if (!isKnown && !(await confirm(question))) return;
  await Linking.openURL(url.href).catch(() =>
    showToast({ message: t('chat.link.failed'), tone: 'error' }),
  );
}
