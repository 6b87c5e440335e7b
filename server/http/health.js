import { pingDatabase } from '../db/queries.js';

export const healthRoute = {
  method: 'get',
  path: '/health',
  summary: 'Report whether the server can reach its database',
  access: 'public',
  async handle({ pool }) {
    await pingDatabase(pool);
    return { status: 'ok' };
  },
};
