import { addDays } from '@parcelwren/rules/time';
import { ApiError } from '../../http/errors.js';
import { generateToken, hashToken } from './secrets.js';
import { deleteSession, findSessionUser, insertSession } from './sessionQueries.js';
import { clearSessionPushToken } from './userQueries.js';

const SESSION_LIFETIME_DAYS = 90;

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(database, { userId, passwordResetExpiresAt, now }) {
  const token = generateToken();
  await insertSession(database, {
    userId,
    passwordResetExpiresAt,
    tokenHash: hashToken(token),
    expiresAt: addDays(now, SESSION_LIFETIME_DAYS),
  });
  return token;
}

/** Returns the `users` row with `session_id` and `password_reset_expires_at`, or null. */
export function findUserByToken({ pool, clock }, token) {
  return findSessionUser(pool, { tokenHash: hashToken(token), now: clock.now() });
}

export async function findRequestUser(context, request) {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  return token ? findUserByToken(context, token) : null;
}

export async function authenticateRequest(context, request) {
  const user = await findRequestUser(context, request);
  if (!user) throw new ApiError(401, 'unauthorized', 'Please sign in again.');
  return user;
}

export async function signOut({ pool, live }, user) {
  await clearSessionPushToken(pool, { userId: user.id, sessionId: user.session_id });
  await deleteSession(pool, user.session_id);
  live.disconnectSessions([user.session_id]);
}
