import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useRef, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { z } from 'zod/v3';

import { LIMITS } from '../../constants/limits';
import type { ReportInput } from '../../lib/api/models';
import { useDiscardGuard } from '../../lib/hooks/useDiscardGuard';
import { useCreateReport } from '../../lib/hooks/useReports';
import { useServerFieldErrors } from '../../lib/hooks/useServerFieldErrors';
import { createTextSchema } from '../../lib/utils/textSchema';
import { SubmitButton } from '../query/SubmitButton';
import { Banner } from '../ui/Banner';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FormScreen } from '../ui/FormScreen';
import { FormTextField } from '../ui/FormTextField';
import { SettingsGroup } from '../ui/SettingsGroup';
import { StackHeader } from '../ui/StackHeader';

const REASONS = ['not_paid', 'scam', 'unsafe', 'harassment', 'other'] as const;

interface ReportFormProps {
  target: Pick<ReportInput, 'targetType' | 'targetId'>;
  onSent: () => void;
}

export function ReportForm({ target, onSent }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const createReport = useCreateReport();
  const schema = z.object({
    reason: z.enum(REASONS, { message: t('safety.report.reasonRequired') }),
    details: createTextSchema(t, LIMITS.reportDetails.max),
  });
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { details: '' },
  });
  const reason = useController({ control: form.control, name: 'reason' });
  const showFieldErrors = useServerFieldErrors(form);
  const discardGuard = useDiscardGuard(form.formState.dirtyFields.details === true);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  function sendReport(values: z.output<typeof schema>): void {
    createReport.mutate({ ...target, ...values }, { onSuccess: onSent, onError: showFieldErrors });
  }

  function submitForm(): void {
    void form.handleSubmit(sendReport, (errors) => {
      if (errors.reason) scrollRef.current?.scrollTo({ y: 0 });
    })();
  }

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={
        <StackHeader backIcon="close" title={t(`safety.report.titles.${target.targetType}`)} />
      }
      footer={
        <SubmitButton
          label={t('safety.report.send')}
          mutation={createReport}
          onPress={submitForm}
        />
      }
    >
      <Banner icon="call-outline" message={t('safety.emergency')} />
      <SettingsGroup
        role="radiogroup"
        title={t('safety.report.question')}
        error={reason.fieldState.error?.message}
      >
        {REASONS.map((value) => (
          <ChoiceRow
            key={value}
            role="radio"
            label={t(`safety.report.reasons.${value}.label`)}
            description={t(`safety.report.reasons.${value}.description`)}
            isChecked={reason.field.value === value}
            onPress={() => reason.field.onChange(value)}
          />
        ))}
      </SettingsGroup>
      <FormTextField
        control={form.control}
        name="details"
        label={t('safety.report.details')}
        placeholder={t('safety.report.detailsPlaceholder')}
        hint={t('safety.report.privacy')}
        maxCodePoints={LIMITS.reportDetails.max}
        multiline
      />
      <ConfirmDialog {...discardGuard.dialogProps} />
    </FormScreen>
  );
}
