import { textField } from '@parcelwren/rules/fields';
import { labelSearchSchema } from '@parcelwren/rules/labelSearch';
import { LABEL_STATUSES } from '@parcelwren/rules/labelStatus';
import { tagsSchema } from '@parcelwren/rules/tags';
import { z } from 'zod';
import { cursorSchema } from '../../http/cursors.js';
import { idParamsSchema } from '../../http/validation.js';
import { deleteFailedLabel, editLabel, getLabel } from './labels.js';
import { searchLabels } from './search.js';
import { listUserTags } from './tagQueries.js';

const DEFAULT_PAGE_SIZE = 25;
const MAX_PAGE_SIZE = 100;
const MAX_LISTED_TAG_COUNT = 50;

// An empty cursor requests the first page.
const cursorField = z
  .string()
  .transform((text) => text || null)
  .pipe(cursorSchema.nullable());

export const labelRoutes = [
  {
    method: 'get',
    path: '/v1/labels',
    summary: 'List or search labels, newest first, or look up tracking numbers',
    query: z.object({
      q: labelSearchSchema.prefault(''),
      tag: textField,
      cursor: cursorField.prefault(''),
      archived: z.stringbool().default(false),
      status: z.enum(LABEL_STATUSES).optional(),
      limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    }),
    handle: (context, { user, query }) => searchLabels(context, user, query),
  },
  {
    method: 'get',
    path: '/v1/tags',
    summary: 'List the tags in use, most used first',
    handle: async ({ pool }, { user }) => ({
      tags: await listUserTags(pool, { userId: user.id, limit: MAX_LISTED_TAG_COUNT }),
    }),
  },
  {
    method: 'get',
    path: '/v1/labels/:id',
    summary: 'Get a label with its tracking events',
    params: idParamsSchema,
    handle: async (context, { user, params }) => ({
      label: await getLabel(context, user, params.id),
    }),
  },
  {
    method: 'patch',
    path: '/v1/labels/:id',
    summary: 'Tag, archive or unarchive a label',
    params: idParamsSchema,
    body: z.object({ tags: tagsSchema.optional(), archived: z.boolean().optional() }),
    handle: async (context, { user, params, body }) => ({
      label: await editLabel(context, user, params.id, body),
    }),
  },
  {
    method: 'delete',
    path: '/v1/labels/:id',
    summary: 'Delete a failed label',
    params: idParamsSchema,
    handle: (context, { user, params }) => deleteFailedLabel(context, user, params.id),
  },
];
