import type { WorkRecordMonth } from '../api/models';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useWorkRecord(): PagedQuery<WorkRecordMonth> {
  return usePagedQuery({
    queryKey: ['workRecord'],
    fetchPage: (api, cursor) => api.GET('/me/work-record', { params: { query: { cursor } } }),
    meta: { isPersisted: true },
  });
}
