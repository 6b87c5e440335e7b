import { addMinutes } from '@parcelwren/rules/time';
import { computeSha256 } from '../hashing.js';
import { queryRow } from './queries.js';

function hashKey(key) {
  return computeSha256(JSON.stringify(key));
}

/** Caches JSON replies in PostgreSQL under any JSON-serializable key. */
export function createReplyCache({ pool, clock }) {
  const pendingReplies = new Map();

  async function findReply(key) {
    const row = await queryRow(
      pool,
      'select reply from reply_cache where key = $1 and expires_at > $2',
      [hashKey(key), clock.now()],
    );
    return row?.reply ?? null;
  }

  async function storeReply({ key, lifetimeMinutes, reply }) {
    await pool.query(
      `insert into reply_cache (key, reply, expires_at) values ($1, $2, $3)
       on conflict (key) do update set reply = $2, expires_at = $3`,
      [hashKey(key), JSON.stringify(reply), addMinutes(clock.now(), lifetimeMinutes)],
    );
  }

  async function findOrFetchReply({ key, lifetimeMinutes, fetchReply }) {
    const cachedReply = await findReply(key);
    if (cachedReply) return cachedReply;
    const reply = await fetchReply();
    await storeReply({ key, lifetimeMinutes, reply });
    return reply;
  }

  return {
    findReply,
    storeReply,

    /** Calls `request.fetchReply` on a miss. Concurrent callers on one server share that call. */
    getReply(request) {
      const keyText = JSON.stringify(request.key);
      if (!pendingReplies.has(keyText)) {
        const reply = findOrFetchReply(request).finally(() => pendingReplies.delete(keyText));
        pendingReplies.set(keyText, reply);
      }
      return pendingReplies.get(keyText);
    },

    async deleteExpiredReplies() {
      await pool.query('delete from reply_cache where expires_at <= $1', [clock.now()]);
    },
  };
}
