import { deserialize, serialize } from 'node:v8';
import throttle from 'lodash/throttle.js';

const SAVE_INTERVAL_MS = 1000;

/**
 * Keeps the stand-ins' records and the clock offset in the dev database, so that saved cards,
 * refunds and store connections still work after a restart.
 */
export async function openSavedState({ pool, logger }) {
  await pool.query(`
    create schema if not exists dev;
    create table if not exists dev.stand_in_state (id integer primary key, state bytea not null)`);
  const { rows } = await pool.query('select state from dev.stand_in_state');
  const state = rows.length > 0 ? deserialize(rows[0].state) : {};

  async function saveState() {
    try {
      await pool.query(
        'insert into dev.stand_in_state values (1, $1) on conflict (id) do update set state = $1',
        [serialize(state)],
      );
    } catch (error) {
      logger.warn({ err: error }, 'stand-in state was not saved');
    }
  }

  const scheduleSave = throttle(saveState, SAVE_INTERVAL_MS, { leading: false });
  return {
    state,
    scheduleSave,
    async close() {
      scheduleSave.cancel();
      await saveState();
    },
  };
}
