import { createHash } from 'node:crypto';

const STYLE = `body{margin:0;font:18px/1.4 system-ui,sans-serif;background:#2E294E;color:#1A1A2E}
main{max-width:26rem;margin:15vh auto 0;padding:24px;border-radius:20px;background:#fff}
h1{font-size:22px;margin-top:0}
button{width:100%;min-height:56px;border:0;border-radius:10px;background:#F37021;color:#1A1A2E;font:inherit;font-weight:700}`;

/** Sends a small page of fixed text. Nothing that a user typed may go into it. */
export const sendPage = (reply, { title, html, script = '' }) => {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  return reply
    .type('text/html; charset=utf-8')
    .header(
      'Content-Security-Policy',
      `default-src 'none'; style-src 'unsafe-inline'; script-src 'sha256-${scriptHash}'`,
    )
    .send(
      `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width,initial-scale=1">` +
        `<title>${title}</title><style>${STYLE}</style><main><h1>${title}</h1>${html}</main><script>${script}</script>`,
    );
};
