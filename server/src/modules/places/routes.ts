import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { placeSchema, placeSearchSchema } from './schemas.ts';
import { searchPlaces } from './service.ts';

export const placeRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'searchPlaces',
      summary: 'Search towns, neighbourhoods and ZIP codes',
      method: 'get',
      path: '/places',
      access: 'account',
      query: placeSearchSchema,
      response: createPageSchema(placeSchema),
    },
    ({ context, query }) => searchPlaces(context.db, query),
  ),
];
