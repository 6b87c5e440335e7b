import escape from 'lodash/escape.js';

const STYLE = `
  :root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif; }
  main { max-width: 26rem; margin: 12vh auto; padding: 0 1.5rem; }
  h1 { font-size: 1.5rem; line-height: 1.25; }
  .button { display: block; box-sizing: border-box; width: 100%; padding: 1rem; border: 0;
    border-radius: 12px; background: #3f51d9; color: #fff; font: inherit; font-weight: 600;
    text-align: center; text-decoration: none; cursor: pointer; }`;

/**
 * Renders a small HTML page. Every value is escaped.
 *
 * @param {object} page
 * @param {string} page.title
 * @param {string[]} page.paragraphs
 * @param {{label: string, url: string}} [page.link]
 * @param {string} [page.submitLabel] Adds a button that POSTs to the page's own URL.
 * @param {string} [page.redirectUrl] Opened as soon as the page loads.
 */
export function renderPage({ title, paragraphs, link, submitLabel, redirectUrl }) {
  return [
    '<!doctype html><html lang="en"><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    redirectUrl && `<meta http-equiv="refresh" content="0; url=${escape(redirectUrl)}">`,
    `<title>${escape(title)}</title><style>${STYLE}</style>`,
    `<main><h1>${escape(title)}</h1>`,
    ...paragraphs.map((paragraph) => `<p>${escape(paragraph)}</p>`),
    link && `<a class="button" href="${escape(link.url)}">${escape(link.label)}</a>`,
    submitLabel &&
      `<form method="post"><button class="button">${escape(submitLabel)}</button></form>`,
    '</main></html>',
  ]
    .filter(Boolean)
    .join('\n');
}
