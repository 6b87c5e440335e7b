import escapeHtml from 'escape-html';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  main { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; }
  section { margin: 1rem 0; padding: 1rem; border: 1px solid #8884; border-radius: 12px; }
  h2 { margin: 0; font-size: 1.1rem; }
  pre { white-space: pre-wrap; overflow-wrap: anywhere; font: inherit; }
  label { display: grid; margin: 0.5rem 0; }
  input, select, button { min-height: 44px; padding: 0 0.75rem; font: inherit; }`;

/** Wraps `bodyHtml`, which the caller has escaped, in the layout shared by stand-in pages. */
export function renderStandInPage(title, bodyHtml) {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title><style>${STYLE}</style>
<main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main></html>`;
}
