import { PAPER_SIZES } from '@parcelwren/rules/paper';
import { PLANS } from '@parcelwren/rules/plans';
import uniq from 'lodash/uniq.js';
import { z } from 'zod';
import { idParamsSchema } from '../../http/validation.js';
import { getLabelPreview, getLabelQrCode, getLabelsPdf } from './documents.js';

const MAX_MERGED_LABEL_COUNT = PLANS.plus.maxBatchSize;

const paperField = z.enum(PAPER_SIZES, 'Choose 4x6 or letter paper.').default('4x6');

export const documentRoutes = [
  {
    method: 'get',
    path: '/v1/labels/:id/pdf',
    summary: 'Download a label as a PDF',
    params: idParamsSchema,
    query: z.object({ paper: paperField }),
    async handle(context, { user, params, query, response }) {
      const pdf = await getLabelsPdf(context, user, { labelIds: [params.id], paper: query.paper });
      response.type('pdf').send(pdf);
    },
  },
  {
    method: 'post',
    path: '/v1/labels/pdf',
    summary: 'Download several labels as one PDF, in the given order',
    body: z.object({
      label_ids: z
        .array(z.guid())
        .min(1, 'Choose at least one label.')
        .max(MAX_MERGED_LABEL_COUNT, `Print up to ${MAX_MERGED_LABEL_COUNT} labels at a time.`),
      paper: paperField,
    }),
    async handle(context, { user, body, response }) {
      const labelIds = uniq(body.label_ids);
      const pdf = await getLabelsPdf(context, user, { labelIds, paper: body.paper });
      response.type('pdf').send(pdf);
    },
  },
  {
    method: 'get',
    path: '/v1/labels/:id/preview',
    summary: 'Download the first page of a label as a PNG',
    params: idParamsSchema,
    async handle(context, { user, params, response }) {
      const png = await getLabelPreview(context, user, params.id);
      response.type('png').send(png);
    },
  },
  {
    method: 'get',
    path: '/v1/labels/:id/qr',
    summary: 'Download the Label Broker QR code as a PNG',
    params: idParamsSchema,
    async handle(context, { user, params, response }) {
      const png = await getLabelQrCode(context, user, params.id);
      response.type('png').send(png);
    },
  },
];
