/** A name may be typed in any script, although the username that replaces it is plain. */
const BEING_TYPED = /(?:^|[^\w.@/])@([^\s@,:;!?()]{0,30})$/;

/** Where an edit leaves the cursor. Platforms report that before or after the text, as they please. */
export function cursorAfterEdit(before: string, after: string): number {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head += 1;
  let tail = 0;
  while (head + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail)) tail += 1;
  return after.length - tail;
}

/** What follows the `@` of a mention that ends at the cursor. */
export function typedMention(text: string, cursor: number): string | undefined {
  return BEING_TYPED.exec(text.slice(0, cursor))?.[1];
}

export function completeMention(text: string, cursor: number, username: string): string {
  const start = cursor - (typedMention(text, cursor)?.length ?? 0);
  return `${text.slice(0, start)}${username} ${text.slice(cursor).replace(/^ /, '')}`;
}
