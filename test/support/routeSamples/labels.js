import { buyRefusedLabel } from '../labels.js';

function selectLabel({ label }) {
  return { params: { id: label.id } };
}

export const labelSamples = {
  'GET /v1/labels': () => ({
    query: { q: '', tag: '', cursor: '', archived: 'false', limit: '25' },
  }),
  'GET /v1/tags': () => ({}),
  'GET /v1/labels/:id': selectLabel,
  'PATCH /v1/labels/:id': ({ label }) => ({
    params: { id: label.id },
    body: { tags: ['gift'], archived: false },
  }),
  'DELETE /v1/labels/:id': async ({ server, client }) => {
    const label = await buyRefusedLabel(client, server.controls);
    return { params: { id: label.id } };
  },
  'GET /v1/labels/:id/pdf': ({ label }) => ({
    params: { id: label.id },
    query: { paper: 'letter' },
  }),
  'POST /v1/labels/pdf': ({ label }) => ({ body: { label_ids: [label.id], paper: 'letter' } }),
  'GET /v1/labels/:id/preview': selectLabel,
  'GET /v1/labels/:id/qr': selectLabel,
  'GET /open/:appIndex/labels/:id': ({ label }) => ({ params: { appIndex: '0', id: label.id } }),
};
