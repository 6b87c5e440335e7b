export const healthRoute = {
  method: 'get',
  path: '/health',
  summary: 'Report whether the server can reach its database',
  access: 'public',
  async handle({ pool }) {
    await pool.query('select 1');
    return { status: 'ok' };
  },
};
