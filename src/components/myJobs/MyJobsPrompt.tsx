import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Job, JobStatus } from '../../lib/api/models';
import { RatePrompt } from '../ratings/RatePrompt';
import { MarkDonePrompt } from './MarkDonePrompt';

interface MyJobsPromptProps {
  status: JobStatus;
  jobAwaitingDone: Job | undefined;
}

/** Asks the employer to mark a job done, or else to rate. */
export function MyJobsPrompt({ status, jobAwaitingDone }: MyJobsPromptProps): ReactElement | null {
  if (jobAwaitingDone) {
    return <MarkDonePrompt key={jobAwaitingDone.id} job={jobAwaitingDone} style={styles.prompt} />;
  }
  // The cards of ended jobs have their own Rate button.
  if (status === 'done' || status === 'cancelled') return null;
  return <RatePrompt style={styles.prompt} />;
}

const styles = StyleSheet.create({
  prompt: { marginBottom: spacing.md },
});
