import type { Conversation } from '@nightlife/contract/schemas/chat';
import type { ReactElement } from 'react';
import { Flyer } from '../party/Flyer';
import { Avatar } from '../ui/Avatar';

/** A party's flyer, or the other person's avatar. */
export function ChatPicture({ chat, size }: { chat: Conversation; size: number }): ReactElement {
  return chat.party ? (
    <Flyer flyerKey={chat.party.flyerKey} width={size} height={size} />
  ) : (
    <Avatar user={chat.peer} size={size} />
  );
}
