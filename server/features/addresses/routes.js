import { addressSchema } from '@parcelwren/rules/address';
import { idParamsSchema } from '../../http/validation.js';
import { checkAddress } from './addressCheck.js';
import { listRecentRecipients } from './pastRecipientQueries.js';
import { listSavedRecipients } from './recipientQueries.js';
import { deleteRecipient, editRecipient, saveRecipient } from './recipients.js';

const RECENT_RECIPIENT_COUNT = 8;

export const addressRoutes = [
  {
    method: 'post',
    path: '/v1/addresses/check',
    summary: 'Check an address with the carrier',
    rateLimit: 'addressChecks',
    body: addressSchema,
    handle: (context, { body }) => checkAddress(context, body),
  },
  {
    method: 'get',
    path: '/v1/recipients',
    summary: 'List saved recipients',
    handle: async ({ pool }, { user }) => ({
      recipients: await listSavedRecipients(pool, user.id),
    }),
  },
  {
    method: 'get',
    path: '/v1/recipients/recent',
    summary: 'List the latest distinct recipients of purchased labels',
    handle: async ({ pool }, { user }) => ({
      recipients: await listRecentRecipients(pool, {
        userId: user.id,
        limit: RECENT_RECIPIENT_COUNT,
      }),
    }),
  },
  {
    method: 'post',
    path: '/v1/recipients',
    summary: 'Save a recipient',
    body: addressSchema,
    handle: async (context, { user, body }) => ({
      recipient: await saveRecipient(context, user, body),
    }),
  },
  {
    method: 'put',
    path: '/v1/recipients/:id',
    summary: 'Replace a saved recipient',
    params: idParamsSchema,
    body: addressSchema,
    handle: async (context, { user, params, body }) => ({
      recipient: await editRecipient(context, user, { addressId: params.id, address: body }),
    }),
  },
  {
    method: 'delete',
    path: '/v1/recipients/:id',
    summary: 'Delete a saved recipient',
    params: idParamsSchema,
    handle: (context, { user, params }) => deleteRecipient(context, user, params.id),
  },
];
