import { textField } from '@parcelwren/rules/fields';
import { z } from 'zod';
import { listPlaces, listSuggestions } from './suggestions/suggestions.js';

// These hold whatever is in the form so far, so an unfinished value is not an error.
const placeQuerySchema = z.object({
  city: textField,
  region: textField,
  postal_code: textField,
  near: textField,
});

const suggestionQuerySchema = placeQuerySchema.extend({
  q: textField,
  field: z.enum(['name', 'company', 'street1']).default('street1'),
  country: textField,
});

export const suggestionRoutes = [
  {
    method: 'get',
    path: '/v1/addresses/suggestions',
    summary: 'Suggest recipients and street addresses for typed text',
    query: suggestionQuerySchema,
    handle: async (context, { user, query }) => ({
      suggestions: await listSuggestions(context, user, query),
    }),
  },
  {
    method: 'get',
    path: '/v1/addresses/postal-codes',
    summary: 'Find the city and state of a ZIP Code, or the ZIP Codes of a city',
    query: placeQuerySchema,
    handle: async (context, { user, query }) => ({
      places: await listPlaces(context, user, query),
    }),
  },
];
