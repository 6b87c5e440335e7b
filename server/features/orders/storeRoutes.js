import { z } from 'zod';
import { NOTICE_SIGNATURE_HEADER } from '../../gateways/ebay/deletionNotices.js';
import { renderPage } from '../../http/pages.js';
import { idParamsSchema } from '../../http/validation.js';
import { listStores } from './connectionQueries.js';
import {
  beginConnection,
  claimConnection,
  disconnectStore,
  receiveConsent,
} from './connections.js';
import { answerChallenge, NOTICE_PATH, receiveDeletionNotice } from './deletionNotices.js';

const codeField = z.string().max(2048);

const EXPIRED_LINK_PAGE = renderPage({
  title: 'This link has expired',
  paragraphs: ['Nothing was connected. Open Orders in Parcelwren and connect your store again.'],
});

export const storeRoutes = [
  {
    method: 'get',
    path: '/v1/stores',
    summary: 'List connected stores',
    handle: async ({ pool, gateways }, { user }) => ({
      stores: await listStores(pool, user.id),
      ebay_configured: gateways.ebay !== null,
    }),
  },
  {
    method: 'post',
    path: '/v1/stores/ebay/connect',
    summary: 'Get the URL of eBay’s consent page',
    rateLimit: 'orderSync',
    handle: async (context, { user, appUrl }) => ({
      url: await beginConnection(context, user, appUrl),
    }),
  },
  {
    method: 'get',
    path: '/v1/stores/ebay/callback',
    summary: 'Receive the answer to eBay’s consent page and redirect to the app',
    access: 'public',
    query: z.object({ state: codeField.default(''), code: codeField.optional() }),
    async handle(context, { query, response }) {
      const appLink = await receiveConsent(context, query);
      if (appLink) {
        response.redirect(appLink);
      } else {
        response.status(400).send(EXPIRED_LINK_PAGE);
      }
    },
  },
  {
    method: 'post',
    path: '/v1/stores/ebay/claim',
    summary: 'Finish connecting a store with the code from the redirect',
    body: z.object({ code: codeField }),
    handle: async (context, { user, body }) => ({
      store: await claimConnection(context, user, body.code),
    }),
  },
  {
    method: 'delete',
    path: '/v1/stores/:id',
    summary: 'Disconnect a store',
    params: idParamsSchema,
    handle: (context, { user, params }) => disconnectStore(context, user, params.id),
  },
  {
    method: 'get',
    path: NOTICE_PATH,
    summary: 'Answer eBay’s challenge to the account-deletion endpoint',
    access: 'public',
    query: z.object({ challenge_code: codeField }),
    handle: async (context, { query }) => answerChallenge(context, query.challenge_code),
  },
  {
    method: 'post',
    path: NOTICE_PATH,
    summary: 'Receive an eBay account-deletion notice',
    access: 'webhook',
    handle: (context, { request }) =>
      receiveDeletionNotice(context, {
        signatureHeader: request.get(NOTICE_SIGNATURE_HEADER),
        rawBody: request.rawBody,
        body: request.body,
        ipAddress: String(request.ip),
      }),
  },
];
