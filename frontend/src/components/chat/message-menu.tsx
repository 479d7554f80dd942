import type { ReadOnlyReason } from '@nightlife/contract/rules/chat';
import type { Message } from '@nightlife/contract/schemas/chat';
import type { Person } from '@nightlife/contract/schemas/person';
import { t } from 'i18next';
import { viewerId } from '../../queries/chat-cache';
import { deleteMessage } from '../../queries/chat-history';
import { partsOf } from '../../services/chat/message-parts';
import { nameOf } from '../../services/format';
import { haptic } from '../../services/haptics';
import { editDraft } from '../../store/slices/chat';
import { confirm, showError, showMenu, type MenuAction } from '../../store/slices/overlays';
import { copyActions } from './copy-actions';
import { openCard, shownHost } from './open-link';
import { ReactionPicker } from './Reactions';
import { silenceAction } from './silence';

const MAX_LINK_ACTIONS = 3;

export interface MenuContext {
  isHost: boolean;
  readOnly: ReadOnlyReason | null;
  isInView: boolean;
  lookUp: (seq: number) => void;
  openLink: (url: URL, sender: Person | null) => void;
  report: (message: Message) => void;
  block: (person: Person) => void;
}

type Offer = MenuAction | false | null;

/** Guests can still react in a chat that is kept to announcements. */
export function allowsReactions(readOnly: ReadOnlyReason | null): boolean {
  return readOnly === null || readOnly === 'announcements_only';
}

function readingActions(message: Message, context: MenuContext): Offer[] {
  const { readOnly, isInView, lookUp, openLink } = context;
  const { id, conversationId, seq, sender, body, replyTo, quotedPost, card, status } = message;
  const urls = partsOf(body ?? '').flatMap((part) => (part.kind === 'link' ? part.url : []));
  const links = new Map(
    urls.map((url) => [(shownHost(url) + url.pathname).replace(/\/$/, ''), url]),
  );
  return [
    isInView && {
      label: t('chat.actions.showInChat'),
      icon: 'chatbubbles-outline',
      onPress: () => lookUp(seq),
    },
    !readOnly &&
      status === 'sent' && {
        label: t('chat.actions.reply'),
        icon: 'arrow-undo-outline',
        onPress: () => editDraft(conversationId, { replyTo: { id, seq, sender, body } }),
      },
    ...copyActions(body),
    ...[...links].slice(0, MAX_LINK_ACTIONS).map(([address, url]): MenuAction => ({
      label: t('chat.actions.openLink', { address }),
      icon: 'link-outline',
      onPress: () => openLink(url, sender),
    })),
    replyTo && {
      label: t('chat.actions.showOriginal'),
      icon: 'arrow-up-outline',
      onPress: () => lookUp(replyTo.seq),
    },
    quotedPost && {
      label: t('chat.card.open.post'),
      icon: 'image-outline',
      onPress: () => openCard({ kind: 'post', id: quotedPost.id }),
    },
    card &&
      card.preview && {
        label: t(`chat.card.open.${card.kind}`),
        icon: 'open-outline',
        onPress: () => openCard(card),
      },
  ];
}

function removal(message: Message, verb: 'delete' | 'remove'): MenuAction {
  const label = t(`chat.actions.${verb}`);
  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: t(`chat.actions.${verb}Title`),
      message: t('chat.actions.forEveryone'),
      confirmLabel: label,
      destructive: true,
    });
    if (confirmed) await deleteMessage(message).catch(showError);
  }
  return { label, icon: 'trash-outline', destructive: true, onPress: remove };
}

function safetyActions(message: Message, sender: Person, context: MenuContext): Offer[] {
  const { isHost, report, block } = context;
  return [
    { label: t('chat.actions.report'), icon: 'flag-outline', onPress: () => report(message) },
    isHost && !message.senderRole && silenceAction(message.conversationId, sender, true),
    {
      label: t('profile.block.named', { name: sender.displayName }),
      icon: 'ban-outline',
      destructive: true,
      onPress: () => block(sender),
    },
    isHost && removal(message, 'remove'),
  ];
}

/** Opens a message's menu, with what this viewer may do to it. */
export function showMessageMenu(message: Message, context: MenuContext): void {
  const { sender } = message;
  if (!sender) return;
  const isMine = sender.id === viewerId();
  const canReact = allowsReactions(context.readOnly) && message.status === 'sent';
  const offers = [
    ...readingActions(message, context),
    ...(isMine ? [removal(message, 'delete')] : safetyActions(message, sender, context)),
  ];
  haptic('medium');
  showMenu({
    title: isMine ? t('chat.actions.title') : nameOf(sender),
    header: (close) => canReact && <ReactionPicker message={message} onChosen={close} />,
    actions: offers.flatMap((offer) => offer || []),
  });
}
