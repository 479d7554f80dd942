import { linkPhotoSize, type LinkKind } from '@nightlife/contract/rules/shared-links';
import type { LinkPreview } from '@nightlife/contract/schemas/link-preview';
import { escapeHtml } from './html-page';

const STYLE = `
  #link-page { position: fixed; inset: 0; z-index: 1; box-sizing: border-box; overflow: auto;
    padding: calc(env(safe-area-inset-top) + 32px) max(16px, 50vw - 224px) 32px; background: #0a0a0f;
    font: 16px/1.4 system-ui, sans-serif; overflow-wrap: anywhere; text-align: center }
  #link-page img { width: 100%; height: 40vh; object-fit: contain }
  #link-page img.person { width: 120px; height: 120px; border-radius: 50%; object-fit: cover }
  #link-page h1, #link-page p { margin: 8px 0; overflow: hidden }
  #link-page h1 { font-size: 34px; line-height: 40px; font-weight: 800 }
  #link-page b { color: #ff3366; font-size: 13px; font-weight: 900; letter-spacing: 4px }
  #link-page p:last-of-type { margin-top: 24px; color: #b0b0b0 }`;

const photoPath = (key: string, kind: LinkKind): string =>
  `/api/media/${key}?size=${linkPhotoSize(kind)}`;

function head({ kind, title, lines, invitation, photoKey }: LinkPreview, url: URL): string {
  const tags = Object.entries({
    type: 'website',
    site_name: 'Nightlife',
    url: url.origin + url.pathname,
    title,
    description: lines.join(' · ') || invitation,
    ...(photoKey && { image: url.origin + photoPath(photoKey, kind) }),
  }).map(([name, value]) => `<meta property="og:${name}" content="${escapeHtml(value)}">`);
  return `<title>${escapeHtml(title)} · Nightlife</title>${tags.join('')}<style>${STYLE}</style>`;
}

function card({ kind, title, lines, invitation, photoKey }: LinkPreview): string {
  const photo = photoKey ? `<img class="${kind}" src="${photoPath(photoKey, kind)}" alt="">` : '';
  const text = [...lines, invitation].map((line) => `<p>${escapeHtml(line)}</p>`).join('');
  const heading = `<p><b>NIGHTLIFE</b></p><h1 dir="auto">${escapeHtml(title)}</h1>`;
  const hint = '<noscript><p>To join, switch JavaScript on.</p></noscript>';
  return `<article id="link-page">${photo}${heading}${text}${hint}</article>`;
}

/** The app's own page, covered by what the link leads to until the app takes that away. */
export function linkPage(appPage: string, preview: LinkPreview, url: URL): string {
  // Functions, because `$` has a meaning in a replacement string.
  return appPage
    .replace('<body>', () => `<body>${card(preview)}`)
    .replace(/<title>.*?<\/title>/, () => head(preview, url));
}
