import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApi } from '../../context/ApiContext';
import { unwrapData } from '../api/client';
import type { Applicant, Application, Page } from '../api/models';
import { invalidateResources } from '../api/queryClient';
import { playSuccessHaptic } from '../haptics';
import { mapPageItems } from '../utils/pagination';
import { useIsScreenVisible } from './useIsScreenVisible';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const applicantKeys = {
  list: (jobId: string) => ['applications', 'applicants', jobId] as const,
};

const DECISION_PATHS = {
  hire: '/applications/{id}/hire',
  decline: '/applications/{id}/decline',
  undo_hire: '/applications/{id}/undo-hire',
} as const;

export interface ApplicantDecision {
  action: keyof typeof DECISION_PATHS;
  applicant: Applicant;
}

type ApplicantPages = InfiniteData<Page<Applicant>>;

export function useApplicants(jobId: string): PagedQuery<Applicant> {
  return usePagedQuery({
    queryKey: applicantKeys.list(jobId),
    fetchPage: (api, cursor) =>
      api.GET('/jobs/{id}/applications', { params: { path: { id: jobId }, query: { cursor } } }),
    meta: { isPersisted: true },
  });
}

export function useSendDecision(): UseMutationResult<Application, Error, ApplicantDecision> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ action, applicant }) =>
      unwrapData(api.POST(DECISION_PATHS[action], { params: { path: { id: applicant.id } } })),
    onSuccess: (application) => {
      playSuccessHaptic();
      queryClient.setQueryData<ApplicantPages>(applicantKeys.list(application.jobId), (pages) =>
        mapPageItems(pages, (applicant) =>
          applicant.id === application.id ? { ...applicant, ...application } : applicant,
        ),
      );
    },
    // A refusal means that the application has changed, so it causes a refetch too.
    onSettled: () =>
      void invalidateResources(queryClient, ['jobs', 'applications', 'conversations', 'ratings']),
  });
}

/**
 * Marks new applicants as seen while the screen is visible. Returns the id of each one that has
 * been new since the screen mounted, because a refetch clears `isNew`.
 */
export function useNewApplicantIds(jobId: string, applicants: Applicant[]): string[] {
  const api = useApi();
  const queryClient = useQueryClient();
  const isVisible = useIsScreenVisible();
  const { mutate: markSeen } = useMutation({
    mutationFn: () => api.POST('/jobs/{id}/applications/seen', { params: { path: { id: jobId } } }),
    onSuccess: () => invalidateResources(queryClient, ['jobs', 'applications']),
  });

  const [newIds, setNewIds] = useState<string[]>([]);
  const addedIds = applicants
    .filter(({ id, isNew }) => isNew && !newIds.includes(id))
    .map(({ id }) => id);
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  useEffect(() => {
    if (isVisible && newIds.length > 0) markSeen();
  }, [isVisible, newIds, markSeen]);

  return newIds;
}
