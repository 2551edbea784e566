import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import type { ReportInput } from '../api/models';

export function useCreateReport(): UseMutationResult<unknown, Error, ReportInput> {
  const api = useApi();
  return useMutation({ mutationFn: (body: ReportInput) => api.POST('/reports', { body }) });
}
