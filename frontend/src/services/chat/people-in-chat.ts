import type { Message } from '@nightlife/contract/schemas/chat';
import type { Person } from '@nightlife/contract/schemas/person';
import { shallow } from 'zustand/shallow';
import { changeMessages, type ChatHistory } from './history';

function isOutdated(held: Person | null | undefined, person: Person): boolean {
  return held?.id === person.id && !shallow(held, person);
}

/** Gives a message a person's new name and photo, where they wrote it or are quoted in it. */
export function withPerson(message: Message, person: Person): Message {
  const { sender, replyTo } = message;
  const renamed = isOutdated(sender, person) ? { ...message, sender: person } : message;
  if (!replyTo || !isOutdated(replyTo.sender, person)) return renamed;
  return { ...renamed, replyTo: { ...replyTo, sender: person } };
}

/** A missed rename arrives as a change to that person's newest message, and holds for them all. */
export function withSendersOf(history: ChatHistory, fetched: Message[]): ChatHistory {
  const senders = fetched.flatMap(({ sender }) => sender ?? []);
  return changeMessages(history, (message) => senders.reduce(withPerson, message));
}

/** Takes out what a person wrote, and the quotes of it. */
export function withoutPerson(history: ChatHistory, userId: string): ChatHistory {
  const messages = history.messages.filter(({ sender }) => sender?.id !== userId);
  return changeMessages({ ...history, messages }, (message) =>
    message.replyTo?.sender?.id === userId ? { ...message, replyTo: null } : message,
  );
}
