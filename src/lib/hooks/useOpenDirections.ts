import { Platform } from 'react-native';

import type { Job } from '../api/models';
import { buildDirectionsUrl } from '../utils/jobLocation';
import { useOpenUrl } from './useOpenUrl';

export function useOpenDirections(): (job: Job) => void {
  const openUrl = useOpenUrl();
  return (job) => openUrl(buildDirectionsUrl(job, Platform.OS));
}
