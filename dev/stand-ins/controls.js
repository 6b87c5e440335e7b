import escapeHtml from 'escape-html';
import express from 'express';
import omitBy from 'lodash/omitBy.js';
import { z } from 'zod';
import { renderStandInPage } from './page.js';

/**
 * @typedef {object} Control An operation under /control, also shown as a form on the control page.
 * @property {string} name The path segment.
 * @property {string} title
 * @property {'get' | 'post' | 'delete'} [method] Defaults to `post`.
 * @property {import('zod').ZodObject} [schema] Forms send strings, so numbers need `z.coerce`.
 * @property {(input: object) => object | void | Promise<object | void>} run
 */

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

export function requireLoopback(request, response, next) {
  if (LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress)) {
    next();
  } else {
    response.status(403).json({ error: { code: 'forbidden', message: 'Loopback callers only.' } });
  }
}

function renderField([name, property]) {
  const options = property.enum?.map((value) => `<option>${escapeHtml(value)}</option>`);
  const input = options
    ? `<select name="${name}">${options.join('')}</select>`
    : `<input name="${name}">`;
  return `<label>${name}${input}</label>`;
}

function renderForm({ name, title, method = 'post', schema }) {
  const properties = schema
    ? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }).properties
    : {};
  // HTML forms cannot send DELETE.
  const action = method === 'delete' ? `/control/${name}/delete` : `/control/${name}`;
  return `<section><h2>${escapeHtml(title)}</h2>
<form method="${method === 'get' ? 'get' : 'post'}" action="${action}">
${Object.entries(properties).map(renderField).join('')}<button>Send</button></form></section>`;
}

function createHandler({ schema = z.object({}), run }) {
  return async (request, response) => {
    const result = schema.safeParse(
      omitBy(request.body, (value) => value === '' || value === null),
    );
    if (result.success) {
      response.json((await run(result.data)) ?? {});
    } else {
      const error = { code: 'invalid_input', message: z.prettifyError(result.error) };
      response.status(422).json({ error });
    }
  };
}

/** @param {Control[]} controls */
export function createControlRouter(controls) {
  const router = express.Router();
  router.get('/', requireLoopback, (request, response) => {
    const forms = controls.map(renderForm).join('');
    response.send(renderStandInPage('Stand-ins', `<p><a href="/mail">Inbox</a></p>${forms}`));
  });
  router.use('/control', requireLoopback, express.json(), express.urlencoded());
  for (const control of controls) {
    const handler = createHandler(control);
    router[control.method ?? 'post'](`/control/${control.name}`, handler);
    if (control.method === 'delete') {
      router.post(`/control/${control.name}/delete`, handler);
    }
  }
  return router;
}
