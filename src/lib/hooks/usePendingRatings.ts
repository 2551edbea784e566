import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { getAccountStorageKey } from '../api/accountStorage';
import { unwrapData } from '../api/client';
import type { PendingRating, Rating, RatingInput } from '../api/models';
import { invalidateResources } from '../api/queryClient';
import { useMe } from './useAccount';

const MAX_DISMISSED_JOB_COUNT = 100;

const pendingRatingKeys = {
  list: ['ratings', 'pending', 'all'] as const,
  jobList: (jobId: string) => ['ratings', 'pending', jobId] as const,
  dismissedJobIds: ['ratings', 'dismissedJobIds'] as const,
};

/** Lists the ratings that the viewer can still give. */
export function usePendingRatings(): UseQueryResult<PendingRating[]> {
  const api = useApi();
  return useQuery({
    queryKey: pendingRatingKeys.list,
    queryFn: () => unwrapData(api.GET('/me/pending-ratings')),
    select: (page) => page.items,
  });
}

export function useJobPendingRatings(jobId: string): UseQueryResult<PendingRating[]> {
  const api = useApi();
  return useQuery({
    queryKey: pendingRatingKeys.jobList(jobId),
    queryFn: () => unwrapData(api.GET('/me/pending-ratings', { params: { query: { jobId } } })),
    select: (page) => page.items,
    // The refetch of a cached list could replace the ratee after the user has begun to rate.
    gcTime: 0,
  });
}

export function useCreateRating(jobId: string): UseMutationResult<Rating, Error, RatingInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      unwrapData(api.POST('/jobs/{id}/ratings', { params: { path: { id: jobId } }, body })),
    onSuccess: () =>
      void invalidateResources(queryClient, [
        'ratings',
        'jobs',
        'applications',
        'users',
        'notifications',
      ]),
  });
}

interface RatePromptDismissals {
  /** Undefined until they have been read from the device. */
  dismissedJobIds: string[] | undefined;
  dismissJob: (jobId: string) => void;
}

/** A storage failure is ignored, because its only effect is a prompt that appears again. */
export function useRatePromptDismissals(): RatePromptDismissals {
  const queryClient = useQueryClient();
  const storageKey = getAccountStorageKey(useMe().id, 'dismissedRatePrompts');
  const { data: dismissedJobIds } = useQuery({
    queryKey: pendingRatingKeys.dismissedJobIds,
    queryFn: async () => {
      const storedIds = await AsyncStorage.getItem(storageKey).catch(() => null);
      return storedIds?.split(',') ?? [];
    },
    // 'static' exempts the query from invalidation, which could race with a write.
    staleTime: 'static',
  });

  function dismissJob(jobId: string): void {
    const jobIds = [jobId, ...(dismissedJobIds ?? [])].slice(0, MAX_DISMISSED_JOB_COUNT);
    queryClient.setQueryData(pendingRatingKeys.dismissedJobIds, jobIds);
    void AsyncStorage.setItem(storageKey, jobIds.join(',')).catch(() => null);
  }

  return { dismissedJobIds, dismissJob };
}
