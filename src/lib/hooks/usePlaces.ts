import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import { useApi } from '../../context/ApiContext';
import { unwrapData } from '../api/client';
import type { Place } from '../api/models';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 250;

/** A device's region can also be a numeric area, such as 419 for Latin America. */
function getDeviceCountryCode(): string | undefined {
  return getLocales()[0].regionCode?.match(/^[A-Z]{2}$/)?.[0];
}

export function usePlaceSearch(text: string): UseQueryResult<Place[]> {
  const api = useApi();
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);

  return useQuery({
    queryKey: ['places', query] as const,
    async queryFn({ signal }) {
      const params = { query: { query, countryCode: getDeviceCountryCode() } };
      const { items } = await unwrapData(api.GET('/places', { params, signal }));
      return items;
    },
    enabled: query !== '',
    // The matches of a shorter text stay on screen while the user continues it.
    placeholderData(previousPlaces, previousQuery) {
      const isContinued = previousQuery && query.startsWith(previousQuery.queryKey[1]);
      return isContinued && previousPlaces?.length ? previousPlaces : undefined;
    },
    // The gazetteer changes only with a server release.
    staleTime: Infinity,
  });
}
