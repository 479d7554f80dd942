import { findMentions } from '@nightlife/contract/rules/chat';
import { tameText } from '@nightlife/contract/rules/text';
import { find } from 'linkifyjs';

export type MessagePart =
  { kind: 'text' | 'mention'; text: string } | { kind: 'link'; text: string; url: URL };

/** A scheme, or a dot inside a word. */
const MAY_HOLD_LINK = /:\/\/|[^\s.]\.[^\s\d.]/;

interface Span {
  start: number;
  end: number;
  url?: URL;
}

function webAddress(href: string): URL | undefined {
  try {
    const url = new URL(href);
    return ['http:', 'https:'].includes(url.protocol) ? url : undefined;
  } catch {
    return undefined;
  }
}

function findLinks(text: string): Span[] {
  // The library builds its scanner on first use, which would slow the opening of every chat.
  if (!MAY_HOLD_LINK.test(text)) return [];
  return find(text, 'url', { defaultProtocol: 'https' }).flatMap(({ start, end, href }) => {
    const url = webAddress(href);
    return url ? { start, end, url } : [];
  });
}

/** A message's text, cut into plain words, mentions and web links. */
export function partsOf(body: string): MessagePart[] {
  const text = tameText(body);
  const spans: Span[] = [...findMentions(text), ...findLinks(text)];
  const parts: MessagePart[] = [];
  let reached = 0;
  for (const { start, end, url } of spans.sort((a, b) => a.start - b.start)) {
    // A username such as `@dj.club` also reads as a domain.
    if (start < reached) continue;
    const words = text.slice(start, end);
    parts.push({ kind: 'text', text: text.slice(reached, start) });
    parts.push(url ? { kind: 'link', text: words, url } : { kind: 'mention', text: words });
    reached = end;
  }
  parts.push({ kind: 'text', text: text.slice(reached) });
  return parts.filter((part) => part.text);
}
