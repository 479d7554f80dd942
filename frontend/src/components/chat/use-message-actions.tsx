import type { Conversation, Message } from '@nightlife/contract/schemas/chat';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import type { ChatHistory } from '../../services/chat/history';
import { useBlockAndReport } from '../people/use-block-and-report';
import { ReportSheet } from '../report/ReportSheet';
import { usePublicLink } from '../share/links';
import { allowsReactions, showMessageMenu, type MenuContext } from './message-menu';
import { MessageSheet } from './MessageSheet';
import { followLink } from './open-link';
import type { MessageHandlers } from './SentMessage';

interface MessageActions {
  /** They stay the same as messages arrive, so that rows need not be drawn again. */
  handlers: MessageHandlers;
  sheets: ReactElement;
}

type Options = Pick<MenuContext, 'readOnly' | 'isInView' | 'lookUp'> &
  Pick<ChatHistory, 'removedAt'>;

/** What a press on a message does, and the sheets that it opens. */
export function useMessageActions(
  chat: Conversation,
  { readOnly, isInView, lookUp, removedAt }: Options,
): MessageActions {
  const [viewed, setViewed] = useState<Message | null>(null);
  const [reported, report] = useState<Message | null>(null);
  // Any render's `block` does the same, and keeping the first keeps the handlers as they are.
  const [{ block }] = useState(useBlockAndReport());
  // It may arrive after the rows are drawn, and must not have them drawn again.
  const publicLink = usePublicLink('');
  const publicUrl = useRef(publicLink);
  useEffect(() => {
    publicUrl.current = publicLink;
  }, [publicLink]);
  const isHost = chat.myRole !== null;

  const handlers = useMemo((): MessageHandlers => {
    const openLink: MenuContext['openLink'] = (url, sender) =>
      void followLink(url, sender, publicUrl.current);
    return {
      canReact: allowsReactions(readOnly),
      showInFull: setViewed,
      lookUp,
      openLink,
      showOptions(message) {
        setViewed(null);
        showMessageMenu(message, { isHost, readOnly, isInView, lookUp, openLink, report, block });
      },
    };
  }, [isHost, readOnly, isInView, lookUp, block]);

  const sheets = (
    <>
      {viewed && !(viewed.id in removedAt) && (
        <MessageSheet message={viewed} handlers={handlers} onClose={() => setViewed(null)} />
      )}
      <ReportSheet
        target={reported && { kind: 'message', id: reported.id, hasPhoto: !!reported.photoKey }}
        onClose={() => report(null)}
      />
    </>
  );
  return { handlers, sheets };
}
