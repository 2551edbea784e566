import type { Database } from '../../db/database.ts';
import { createFieldError } from '../../http/errors.ts';
import type { Page } from '../../http/pagination.ts';
import { findMatchingPlaces, findPlace, type PlaceRow } from './queries.ts';
import type { Place, PlaceSearch } from './schemas.ts';
import { parseSearchTerms } from './searchTerms.ts';

export async function searchPlaces(db: Database, search: PlaceSearch): Promise<Page<Place>> {
  for (const terms of parseSearchTerms(search.query)) {
    const items = await findMatchingPlaces(db, terms, search.countryCode);
    if (items.length > 0) return { items, nextCursor: null };
  }
  return { items: [], nextCursor: null };
}

/** Throws a 400 that names the request's `field` if the gazetteer has no such place. */
export async function getPlace(db: Database, placeId: string, field: string): Promise<PlaceRow> {
  const place = await findPlace(db, placeId);
  if (!place) throw createFieldError(field, 'place_unknown', `place ${placeId} does not exist`);
  return place;
}
