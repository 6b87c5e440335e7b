import { STORES } from '@parcelwren/rules/plans';
import { z } from 'zod';
import { getPlanOverview } from './overview.js';
import { claimReceipt, receiveAppleNotification } from './receipts.js';

// An Apple transaction with its three certificates is about 6,000 characters.
const MAX_RECEIPT_LENGTH = 20_000;

export const planRoutes = [
  {
    method: 'get',
    path: '/v1/plan',
    summary: 'Describe the plan, its subscription, the discount and the savings',
    handle: (context, { user }) => getPlanOverview(context, user),
  },
  {
    method: 'post',
    path: '/v1/subscription',
    summary: 'Verify an Apple signed transaction or a Google purchase token',
    rateLimit: 'receipts',
    body: z.object({ store: z.enum(STORES), receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
    handle: async (context, { user, body }) => ({ user: await claimReceipt(context, user, body) }),
  },
  {
    method: 'post',
    path: '/v1/webhooks/apple',
    summary: 'Receive an App Store Server Notification (version 2)',
    access: 'webhook',
    body: z.object({ signedPayload: z.string().default('') }),
    handle: (context, { body }) => receiveAppleNotification(context, body.signedPayload),
  },
];
