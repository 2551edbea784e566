import type { WorkerApplicationPage } from './models';

export interface WorkerApplicationPages {
  pages: WorkerApplicationPage[];
}

export const workerApplicationKeys = {
  /** The prefix of every query whose data is WorkerApplicationPages. */
  lists: ['applications', 'worker'] as const,
  all: ['applications', 'worker', 'all'] as const,
  hired: ['applications', 'worker', 'hired'] as const,
};
