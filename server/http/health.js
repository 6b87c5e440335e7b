import { ApiError } from './errors.js';

export const healthRoute = {
  method: 'get',
  path: '/health',
  summary: 'Report whether the server can reach its database',
  access: 'public',
  async handle({ pool }) {
    try {
      await pool.query('select 1');
    } catch {
      throw new ApiError(503, 'database_unavailable', 'Parcelwren is briefly unavailable.');
    }
    return { status: 'ok' };
  },
};
