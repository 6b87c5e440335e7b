import { pasteSchema } from '@parcelwren/rules/paste';
import { parseAddress } from './parser/parseAddress.js';

export const parseRoutes = [
  {
    method: 'post',
    path: '/v1/addresses/parse',
    summary: 'Find the address fields in pasted text',
    rateLimit: 'parsing',
    body: pasteSchema,
    handle: async (_context, { body }) => parseAddress(body.text),
  },
];
