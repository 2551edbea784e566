import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { LIMITS } from '../../constants/limits';
import type { Application } from '../../lib/api/models';
import { useUpdateApplicationNote } from '../../lib/hooks/useApplications';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { createTextSchema } from '../../lib/utils/textSchema';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

interface NoteSheetProps {
  application: Application;
  isVisible: boolean;
  onClose: () => void;
}

export function NoteSheet({ application, isVisible, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const updateNote = useUpdateApplicationNote();
  const [isDiscardDialogVisible, setIsDiscardDialogVisible] = useState(false);
  const {
    control,
    handleSubmit,
    reset,
    setError,
    formState: { isDirty },
  } = useForm({
    resolver: standardSchemaResolver(z.object({ note: createTextSchema(t, LIMITS.note.max) })),
    values: { note: application.note ?? '' },
  });

  function closeSheet(): void {
    setIsDiscardDialogVisible(false);
    reset();
    onClose();
  }

  function saveNote({ note }: { note: string }): void {
    updateNote.mutate(
      { id: application.id, note },
      {
        onSuccess: closeSheet,
        onError: (error) => setError('note', { message: getErrorMessage(error) }),
      },
    );
  }

  return (
    <>
      <Sheet
        isVisible={isVisible}
        onClose={isDirty ? () => setIsDiscardDialogVisible(true) : onClose}
        title={t('jobDetail.note.title')}
        footer={
          <Button
            label={t('common.save')}
            isLoading={updateNote.isPending}
            onPress={() => void handleSubmit(saveNote)()}
          />
        }
      >
        <FormTextField
          control={control}
          name="note"
          label={t('jobDetail.note.label')}
          placeholder={t('jobDetail.note.placeholder')}
          maxCodePoints={LIMITS.note.max}
          multiline
          autoFocus
        />
      </Sheet>
      <ConfirmDialog
        isVisible={isDiscardDialogVisible}
        isDestructive
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={closeSheet}
        onCancel={() => setIsDiscardDialogVisible(false)}
      />
    </>
  );
}
