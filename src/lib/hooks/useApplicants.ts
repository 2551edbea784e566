import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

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

/** Clears the job's "new" count whenever the visible screen shows a new applicant. */
export function useMarkApplicantsSeen(jobId: string, applicants: Applicant[]): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isVisible = useIsScreenVisible();
  const { mutate: markSeen } = useMutation({
    mutationFn: () => api.POST('/jobs/{id}/applications/seen', { params: { path: { id: jobId } } }),
    // The applicants are not refetched, so that their "New" tags stay during this visit.
    onSuccess: () => invalidateResources(queryClient, ['jobs']),
  });
  const newApplicantIds = applicants
    .filter(({ isNew }) => isNew)
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    if (isVisible && newApplicantIds !== '') markSeen();
  }, [isVisible, newApplicantIds, markSeen]);
}
