/** A name may be typed in any script, although the username that replaces it is plain. */
const BEING_TYPED = /(?:^|[^\w.@/])@([^\s@,:;!?()]{0,30})$/;
const REST_OF_USERNAME = /^[\w.]* ?/;

/** What follows the `@` of a mention that ends at the cursor. */
export function typedMention(text: string, cursor: number): string | undefined {
  return BEING_TYPED.exec(text.slice(0, cursor))?.[1];
}

export function completeMention(
  text: string,
  cursor: number,
  username: string,
): { text: string; cursor: number } {
  const start = cursor - (typedMention(text, cursor)?.length ?? 0);
  const head = `${text.slice(0, start)}${username} `;
  return { text: head + text.slice(cursor).replace(REST_OF_USERNAME, ''), cursor: head.length };
}
