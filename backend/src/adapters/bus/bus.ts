import { EventEmitter } from 'node:events';

/**
 * Carries messages to the other servers in the order sent. It emits `message` for each of theirs,
 * and `gap` when some may have been missed.
 */
export interface Bus<Message = unknown> {
  events: EventEmitter;
  /** False while this server may be missing messages. */
  isConnected(): boolean;
  /** A vital message also reaches a server that Redis does not. */
  publish(message: Message, isVital?: boolean): Promise<void>;
  close(): Promise<void>;
}

export function createSoloBus(): Bus {
  return {
    events: new EventEmitter(),
    isConnected: () => true,
    publish: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}
