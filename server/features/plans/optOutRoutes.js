import { z } from 'zod';
import { renderPage } from '../../http/pages.js';
import { insertOptOut } from './noticeQueries.js';
import { isSignatureValid, OPT_OUT_PATH } from './optOutLinks.js';

const sha256Schema = z.string().regex(/^[\w-]{43}$/);
const paramsSchema = z.object({ emailHash: sha256Schema, signature: sha256Schema });

const CONFIRMATION_PAGE = renderPage({
  title: 'Stop shipping notices?',
  paragraphs: [
    'We’ll stop emailing you tracking numbers for packages sent with Parcelwren. Your packages will still arrive.',
  ],
  submitLabel: 'Stop these emails',
});
const SUCCESS_PAGE = renderPage({
  title: 'Shipping notices stopped',
  paragraphs: ['You won’t get these emails from anyone who ships with Parcelwren.'],
});
const INVALID_LINK_PAGE = renderPage({
  title: 'This link doesn’t work',
  paragraphs: ['Open the link at the bottom of the latest shipping notice you received.'],
});

export const optOutRoutes = [
  {
    // Mail scanners follow links, so GET changes nothing.
    method: 'get',
    path: `${OPT_OUT_PATH}/:emailHash/:signature`,
    summary: 'Ask a recipient to confirm stopping shipping notices',
    access: 'public',
    params: paramsSchema,
    async handle({ settings }, { params, response }) {
      if (!isSignatureValid(settings, params)) {
        response.status(404).send(INVALID_LINK_PAGE);
        return;
      }
      response.send(CONFIRMATION_PAGE);
    },
  },
  {
    method: 'post',
    path: `${OPT_OUT_PATH}/:emailHash/:signature`,
    summary: 'Stop shipping notices, from the page or by one-click unsubscribe (RFC 8058)',
    access: 'public',
    params: paramsSchema,
    async handle({ pool, clock, settings }, { params, response }) {
      if (!isSignatureValid(settings, params)) {
        response.status(404).send(INVALID_LINK_PAGE);
        return;
      }
      await insertOptOut(pool, { emailHash: params.emailHash, now: clock.now() });
      response.send(SUCCESS_PAGE);
    },
  },
];
