import { createPageSchema } from '../../http/pagination.ts';
import { pending } from '../../http/pending.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { placeSchema, placeSearchSchema } from './schemas.ts';

export const placeRoutes: Route[] = [
defineRoute({
 operationId: 'searchPlaces', summary: 'Search towns, neighbourhoods and ZIP codes', method: 'get', path: '/places', access: 'account', query: placeSearchSchema, response: createPageSchema(placeSchema) }, pending),
];
