import type { Category, DirectoryWorker, RadiusKm } from '../api/models';
import type { Coordinates } from '../utils/coordinates';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

interface WorkerSearch extends Coordinates {
  radiusKm: RadiusKm;
  /** Empty matches every skill. */
  category: Category[];
}

export function useWorkers(search: WorkerSearch): PagedQuery<DirectoryWorker> {
  return usePagedQuery({
    queryKey: ['users', 'workers', search],
    fetchPage: (api, cursor) => api.GET('/workers', { params: { query: { ...search, cursor } } }),
    meta: { isPersisted: true },
  });
}
