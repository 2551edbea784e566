import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Job } from '../../lib/api/models';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { useJobText } from '../../lib/hooks/useJobText';
import { Button } from '../ui/Button';
import { IconCircle } from '../ui/IconCircle';
import { PromptCard } from '../ui/PromptCard';
import { MarkDoneDialog } from './MarkDoneDialog';

interface MarkDonePromptProps {
  job: Job;
  style?: StyleProp<ViewStyle>;
}

export function MarkDonePrompt({ job, style }: MarkDonePromptProps): ReactElement {
  const { t } = useTranslation();
  const { formatDatedTitle } = useJobText();
  const isOffline = useIsOffline();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <PromptCard
        leading={<IconCircle icon="checkmark-done" size={48} tone="surface" />}
        title={t('myJobs.markDone.prompt')}
        subtitle={formatDatedTitle(job)}
        style={style}
      >
        <Button
          label={t('myJobs.actions.mark_done')}
          isCompact
          isDisabled={isOffline}
          onPress={() => setIsDialogVisible(true)}
        />
      </PromptCard>
      {isDialogVisible && <MarkDoneDialog job={job} onClose={() => setIsDialogVisible(false)} />}
    </>
  );
}
