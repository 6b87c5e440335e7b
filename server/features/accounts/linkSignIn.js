import { addMinutes } from '@parcelwren/rules/time';
import { enqueueJob } from '../../db/jobs.js';
import { runTransaction } from '../../db/queries.js';
import { ValidationError } from '../../http/errors.js';
import { recordCodeAttempt, consumeLink, deleteLinksForEmail } from './linkQueries.js';
import { presentUser } from './profile.js';
import { hashSignInCode, hashToken } from './secrets.js';
import { deleteUserSessions } from './sessionQueries.js';
import { createSession } from './sessions.js';
import {
  confirmEmail,
  findUserByEmail,
  insertUser,
  lockUser,
  resetCredentials,
} from './userQueries.js';

const MAX_CODE_ATTEMPT_COUNT = 5;
const PASSWORD_RESET_MINUTES = 60;

/** Whoever registered this address may not own it, so their credentials are revoked. */
async function revokeUnconfirmedAccess(transaction, user) {
  await resetCredentials(transaction, user.id);
  await enqueueJob(transaction, 'deletePaymentCustomer', { customerId: user.payment_customer_id });
  return deleteUserSessions(transaction, { userId: user.id });
}

/** Returns `{token, user}`, or null when the link is unknown, expired or already used. */
async function redeemLink(context, { tokenHash, callerId }) {
  const now = context.clock.now();
  const passwordResetExpiresAt = addMinutes(now, PASSWORD_RESET_MINUTES);
  const result = await runTransaction(context.pool, async (transaction) => {
    const link = await consumeLink(transaction, { tokenHash, now });
    if (!link) return null;
    const newUser = await insertUser(transaction, { email: link.email, now });
    const { id: userId } = newUser ?? (await findUserByEmail(transaction, link.email));
    const user = await lockUser(transaction, userId);
    // A caller already signed in to the account holds both its password and its mailbox.
    const isOwnershipProven = newUser || user.email_confirmed_at || callerId === userId;
    const endedSessionIds = isOwnershipProven
      ? []
      : await revokeUnconfirmedAccess(transaction, user);
    return {
      endedSessionIds,
      user: await confirmEmail(transaction, { userId, now }),
      token: await createSession(transaction, { userId, passwordResetExpiresAt, now }),
    };
  });
  if (!result) return null;
  await deleteLinksForEmail(context.pool, result.user.email);
  context.live.disconnectSessions(result.endedSessionIds);
  const user = await presentUser(context, {
    ...result.user,
    password_reset_expires_at: passwordResetExpiresAt,
  });
  return { token: result.token, user };
}

export async function signInWithLink(context, { token, callerId }) {
  const session = await redeemLink(context, { tokenHash: hashToken(token), callerId });
  if (!session) {
    throw new ValidationError({ token: 'That link has expired or was already used.' });
  }
  return session;
}

export async function signInWithCode(context, { email, code, callerId }) {
  await context.rateLimiter.consume('codeAttempts', email);
  const tokenHash = await recordCodeAttempt(context.pool, {
    email,
    codeHash: hashSignInCode(context.settings.SECRET_KEY, { email, code }),
    maxAttemptCount: MAX_CODE_ATTEMPT_COUNT,
  });
  const session = tokenHash && (await redeemLink(context, { tokenHash, callerId }));
  if (!session) {
    throw new ValidationError({ code: 'That code is wrong or has expired.' });
  }
  return session;
}
