import { textField } from '@parcelwren/rules/fields';
import { savedPackageSchema } from '@parcelwren/rules/packages';
import { shipmentSchema } from '@parcelwren/rules/shipment';
import { z } from 'zod';
import { idParamsSchema } from '../../http/validation.js';
import { suggestCustomsItems } from './customsSuggestions.js';
import { quoteShipment } from './quotes.js';
import { listSavedPackages } from './savedPackageQueries.js';
import { addSavedPackage, removeSavedPackage } from './savedPackages.js';

export const shipmentRoutes = [
  {
    method: 'post',
    path: '/v1/shipments',
    summary: 'Create a shipment and quote its rates, cheapest first',
    rateLimit: 'quotes',
    body: shipmentSchema,
    handle: (context, { user, body }) => quoteShipment(context, user, body),
  },
  {
    method: 'get',
    path: '/v1/customs-items',
    summary: 'Suggest customs items from history and the catalog',
    query: z.object({ q: textField }),
    handle: async (context, { user, query }) => ({
      items: await suggestCustomsItems(context, user, query.q),
    }),
  },
  {
    method: 'get',
    path: '/v1/packages',
    summary: 'List saved packages',
    handle: async ({ pool }, { user }) => ({ packages: await listSavedPackages(pool, user.id) }),
  },
  {
    method: 'post',
    path: '/v1/packages',
    summary: 'Save a package',
    body: savedPackageSchema,
    handle: async (context, { user, body }) => ({
      package: await addSavedPackage(context, user, body),
    }),
  },
  {
    method: 'delete',
    path: '/v1/packages/:id',
    summary: 'Delete a saved package',
    params: idParamsSchema,
    handle: (context, { user, params }) => removeSavedPackage(context, user, params.id),
  },
];
