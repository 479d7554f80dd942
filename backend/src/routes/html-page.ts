import type { FastifyReply } from 'fastify';

const STYLE = `
  body { margin: 0; padding: 32px 20px; background: #151520; color: #fff;
    font: 16px/1.4 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere }
  main, form { display: grid; gap: 12px; max-width: 360px; margin: auto; width: 100% }
  h1, p { margin: 0 }
  p { color: #b0b0b0 }
  article { display: grid; gap: 12px; text-align: start }
  h2 { margin: 12px 0 0; font-size: 18px }
  ul { display: grid; gap: 8px; margin: 0; padding-inline-start: 20px; color: #b0b0b0 }
  a { color: #fff }
  form { margin-top: 12px }
  button { min-height: 52px; border: 1px solid #3a3f4e; border-radius: 16px; background: none;
    color: inherit; font: inherit; font-weight: 800; cursor: pointer }
  button:first-child { border: 0; background: #00e676; color: #0a0a0f }`;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A page with no scripts, for the app to show in a web view or a frame. `content` is HTML. */
export function sendPage(reply: FastifyReply, title: string, content: string): FastifyReply {
  const policy = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'self'";
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', policy)
    .send(
      `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">` +
        `<title>${escapeHtml(title)}</title><style>${STYLE}</style><main>${content}</main></html>`,
    );
}
