import { z } from 'zod/v3';

import { CATEGORIES } from '../../constants/categories';
import type { RadiusKm } from '../api/models';
import type { Coordinates } from './coordinates';
import {
  DATE_PRESETS,
  DEFAULT_JOB_FILTERS,
  RADIUS_OPTIONS_KM,
  type JobFilters,
} from './jobFilters';

const pointSchema = z.object({ lat: z.number(), lng: z.number(), timeZone: z.string() });

const jobSearchSchema = z.object({
  area: z.discriminatedUnion('source', [
    z.object({ source: z.literal('device') }),
    z.object({ source: z.literal('home') }),
    pointSchema.extend({ source: z.literal('place'), label: z.string() }),
    pointSchema.extend({ source: z.literal('mapPoint') }),
  ]),
  filters: z.object({
    radiusKm: z.custom<RadiusKm>((value) => RADIUS_OPTIONS_KM.some((option) => option === value)),
    categories: z.array(z.enum(CATEGORIES)),
    // A picked range is not restored, because it may lie in the past by the next start.
    dates: z.enum(DATE_PRESETS).catch('anyDay'),
  }),
});

/** Where the worker asked to search. */
export type SearchArea = z.infer<typeof jobSearchSchema>['area'];

/** The point that a search runs from. Its `source` is 'home' when the device has no position. */
export interface SearchCentre extends Coordinates {
  source: SearchArea['source'];
  /** The name of the home area or the picked place. */
  label?: string;
  timeZone: string;
}

export interface JobSearch {
  area: SearchArea;
  filters: JobFilters;
}

export const DEFAULT_JOB_SEARCH: JobSearch = {
  area: { source: 'device' },
  filters: DEFAULT_JOB_FILTERS,
};

/** Returns the default search when `json` is missing or invalid. */
export function parseJobSearch(json: string | null): JobSearch {
  try {
    return jobSearchSchema.parse(JSON.parse(json ?? ''));
  } catch {
    return DEFAULT_JOB_SEARCH;
  }
}

export function resolveSearchCentre(
  area: SearchArea,
  devicePosition: Coordinates | null,
  home: Omit<SearchCentre, 'source'>,
): SearchCentre {
  if (area.source === 'place' || area.source === 'mapPoint') return area;
  if (area.source === 'home' || !devicePosition) return { ...home, source: 'home' };
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return { ...devicePosition, source: 'device', timeZone };
}
