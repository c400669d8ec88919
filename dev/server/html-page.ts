const STYLES = `
  :root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif; }
  body { max-width: 44rem; margin: 0 auto; padding: 1.5rem 1rem;
    background: light-dark(#fbf8ec, #0b1a1d); color: light-dark(#16282b, #eef4f1); }
  nav { display: flex; gap: 1rem; align-items: baseline; }
  nav strong { margin-right: auto; font-size: 1.25rem; }
  a { color: light-dark(#0f4a50, #7fd6cb); }
  article { margin: 0.75rem 0; padding: 1rem; border-radius: 1rem;
    background: light-dark(#fff, #14282c); border: 1px solid light-dark(#e7e2d0, #244045); }
  h2 { margin: 0 0 0.25rem; font-size: 1.05rem; }
  pre { margin: 0.5rem 0 0; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
  button { margin-top: 0.25rem; padding: 0.6rem 1rem; border-radius: 2rem; font: inherit;
    background: none; border: 1px solid light-dark(#52686b, #9db4b4); cursor: pointer; }
  button[aria-pressed='true'] { background: light-dark(#0f4a50, #7fd6cb);
    color: light-dark(#fff, #06282b); }
`;

/** `title` and `bodyHtml` are inserted unescaped. */
export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Quadhop dev</title>
<style>${STYLES}</style>
<nav><strong>quadhop. dev</strong><a href="/inbox">Inbox</a><a href="/faults">Feed faults</a></nav>
<main><h1>${title}</h1>${bodyHtml}</main>
</html>`;
}
