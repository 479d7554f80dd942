/** Holds photos under flat names made of letters, digits, dots, dashes and underscores. */
export interface Storage {
  /** Resolves once the bytes would survive a crash. */
  put(name: string, bytes: Uint8Array): Promise<void>;
  get(name: string): Promise<Buffer | null>;
  /** Removing what is not there succeeds. */
  remove(name: string): Promise<void>;
  list(): AsyncIterable<string>;
}

export function isValidName(name: string): boolean {
  return /^[\w-]{2}[\w.-]*$/.test(name);
}

export function checkedName(name: string): string {
  if (!isValidName(name)) throw new Error('Not a valid storage name.');
  return name;
}
