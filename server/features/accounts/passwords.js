import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { enqueueJob } from '../../db/jobs.js';
import { runTransaction } from '../../db/queries.js';
import { ApiError, ValidationError } from '../../http/errors.js';
import { presentUser, requiresCurrentPassword } from './profile.js';
import { deleteUserSessions } from './sessionQueries.js';
import { createSession } from './sessions.js';
import { findUserByEmail, insertUser, lockUser, setPasswordHash } from './userQueries.js';

class WrongCredentialsError extends ApiError {
  constructor() {
    super(401, 'invalid_credentials', 'That email and password don’t match.');
  }
}

async function matchesPassword(user, password) {
  return Boolean(user?.password_hash) && verifyPassword(user.password_hash, password);
}

/** Hashing is slow, and a link sign-in may have dropped the password in the meantime. */
async function assertPasswordUnchanged(transaction, user) {
  const currentUser = await lockUser(transaction, user.id);
  if (currentUser?.password_hash !== user.password_hash) throw new WrongCredentialsError();
}

export async function signUp(context, { email, password, appUrl }) {
  const now = context.clock.now();
  const passwordHash = await hashPassword(password);
  const { token, user } = await runTransaction(context.pool, async (transaction) => {
    const user = await insertUser(transaction, { email, passwordHash, now });
    if (!user) {
      const message = 'That email already has an account. Sign in instead.';
      throw new ApiError(409, 'email_taken', message, { fields: { email: message } });
    }
    await enqueueJob(transaction, 'sendConfirmationMail', { userId: user.id, appUrl });
    return {
      user,
      token: await createSession(transaction, { userId: user.id, now }),
    };
  });
  return { token, user: await presentUser(context, user) };
}

export async function signInWithPassword(context, { email, password }) {
  await context.rateLimiter.consume('passwordAttempts', email);
  const user = await findUserByEmail(context.pool, email);
  if (!(await matchesPassword(user, password))) throw new WrongCredentialsError();
  const token = await runTransaction(context.pool, async (transaction) => {
    await assertPasswordUnchanged(transaction, user);
    return createSession(transaction, { userId: user.id, now: context.clock.now() });
  });
  return { token, user: await presentUser(context, user) };
}

/** Sets the password and ends the account's other sessions. */
export async function changePassword(context, user, { currentPassword, newPassword }) {
  if (requiresCurrentPassword(user, context.clock.now())) {
    await context.rateLimiter.consume('passwordAttempts', user.email);
    if (!(await matchesPassword(user, currentPassword))) {
      throw new ValidationError({ current_password: 'That isn’t your current password.' });
    }
  }
  const passwordHash = await hashPassword(newPassword);
  const endedSessionIds = await runTransaction(context.pool, async (transaction) => {
    await assertPasswordUnchanged(transaction, user);
    await setPasswordHash(transaction, { userId: user.id, passwordHash });
    return deleteUserSessions(transaction, { userId: user.id, exceptSessionId: user.session_id });
  });
  context.live.disconnectSessions(endedSessionIds);
  return presentUser(context, { ...user, password_hash: passwordHash });
}
