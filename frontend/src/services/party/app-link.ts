const INTENT = /^intent:(.*)#Intent;(.*)end;?$/is;
const SCHEME = /^([a-z][a-z\d+.-]*):/i;
/** These name something on the phone itself, or no app at all. */
const NOT_AN_APP = /^(file|content|javascript|intent)$/i;

interface AppLink {
  /** Null if the link names nothing that may be opened. */
  url: string | null;
  /** The page to show when the app is not installed. */
  fallbackUrl?: string;
}

function decoded(value: string): string {
  try {
    return decodeURIComponent(value);
  } catch {
    return value;
  }
}

/**
 * Reads a link from a payment page to another app. React Native opens links with `Uri.parse`, to
 * which Chrome's `intent://pay#Intent;scheme=bank;end` means nothing, so it becomes `bank://pay`.
 */
export function readAppLink(link: string): AppLink {
  const [, data = link, extras = ''] = INTENT.exec(link) ?? [];
  const extra = (name: string): string | undefined => {
    const entry = extras.split(';').find((part) => part.startsWith(`${name}=`));
    return entry && decoded(entry.slice(name.length + 1));
  };
  const url = extra('scheme') ? `${extra('scheme')}:${data}` : data;
  const scheme = SCHEME.exec(url)?.[1];
  const fallbackUrl = extra('S.browser_fallback_url');
  return {
    url: scheme && !NOT_AN_APP.test(scheme) ? url : null,
    fallbackUrl: fallbackUrl && /^https?:/i.test(fallbackUrl) ? fallbackUrl : undefined,
  };
}
