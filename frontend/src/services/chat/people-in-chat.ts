import type { Message } from '@nightlife/contract/schemas/chat';
import type { Person } from '@nightlife/contract/schemas/person';
import { changeMessages, type ChatHistory } from './history';

/** Gives a message a person's new name and photo, where they wrote it or are quoted in it. */
export function withPerson(message: Message, person: Person): Message {
  const { sender, replyTo } = message;
  const renamed = sender?.id === person.id ? { ...message, sender: person } : message;
  if (replyTo?.sender?.id !== person.id) return renamed;
  return { ...renamed, replyTo: { ...replyTo, sender: person } };
}

/** Takes out what a person wrote, and the quotes of it. */
export function withoutPerson(history: ChatHistory, userId: string): ChatHistory {
  const messages = history.messages.filter(({ sender }) => sender?.id !== userId);
  return changeMessages({ ...history, messages }, (message) =>
    message.replyTo?.sender?.id === userId ? { ...message, replyTo: null } : message,
  );
}
