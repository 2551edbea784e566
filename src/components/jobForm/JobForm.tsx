import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { Category } from '../../lib/api/models';
import { useDiscardGuard } from '../../lib/hooks/useDiscardGuard';
import type { JobMutation, JobSubmission } from '../../lib/hooks/useEmployerJobs';
import { useLanguage } from '../../lib/hooks/useLanguage';
import { useServerFieldErrors } from '../../lib/hooks/useServerFieldErrors';
import {
  createJobFormSchema,
  type JobFormValues,
  type ValidJobFormValues,
} from '../../lib/utils/jobFormSchema';
import { toJobFields, type InitialJobValues } from '../../lib/utils/jobFormValues';
import { SubmitButton } from '../query/SubmitButton';
import { Banner } from '../ui/Banner';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FormScreen } from '../ui/FormScreen';
import { StackHeader } from '../ui/StackHeader';
import { DefaultAddressNote } from './DefaultAddressNote';
import { InviteesSection, type Invitee } from './InviteesSection';
import { LocationSection } from './LocationSection';
import { PaySection } from './PaySection';
import { ScheduleSection } from './ScheduleSection';
import { TextSection } from './TextSection';
import { useSectionScrolling } from './useSectionScrolling';

const API_FIELD_ALIASES = {
  payCents: 'pay',
  placeId: 'place',
  lat: 'point',
  lng: 'point',
} as const;

export type JobFormMode = 'create' | 'edit' | 'repost';

interface JobFormProps {
  mode: JobFormMode;
  category: Category;
  /** Read once, when the form mounts. */
  initialValues: InitialJobValues;
  /** The workers to invite with the job. All are selected at first. */
  invitees?: Invitee[];
  notice?: string;
  mutation: JobMutation<JobSubmission>;
  onSaved: () => void;
}

export function JobForm({
  mode,
  category,
  initialValues,
  invitees = [],
  notice,
  mutation,
  onSaved,
}: JobFormProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useLanguage();
  const form = useForm<JobFormValues, unknown, ValidJobFormValues>({
    defaultValues: { ...initialValues, invitedWorkerIds: invitees.map(({ id }) => id) },
    resolver: (values, context, options) =>
      zodResolver(createJobFormSchema(t, locale, values.place))(values, context, options),
    shouldFocusError: false,
  });
  const { control, formState } = form;
  const inviteeCount = useWatch({ control, name: 'invitedWorkerIds' }).length;
  const showFieldErrors = useServerFieldErrors(form, API_FIELD_ALIASES);
  const { dialogProps, allowLeaving } = useDiscardGuard(formState.isDirty);
  const { scrollRef, recordSectionOffset, scrollToSection, scrollToFirstError } =
    useSectionScrolling((name) => form.getFieldState(name).invalid);

  function saveValues(values: ValidJobFormValues): void {
    const fields = toJobFields(t, category, values);
    mutation.mutate(
      { fields, invitedWorkerIds: values.invitedWorkerIds },
      {
        onSuccess: () => {
          allowLeaving();
          onSaved();
        },
        onError: (error) => {
          if (showFieldErrors(error)) scrollToFirstError();
        },
      },
    );
  }

  function handleSubmit(): void {
    Keyboard.dismiss();
    void form.handleSubmit(saveValues, scrollToFirstError)();
  }

  function getSubmitLabel(): string {
    if (mode === 'edit') return t('jobForm.saveChanges');
    return inviteeCount > 0
      ? t('jobForm.publishAndInvite', { inviteeCount })
      : t('jobForm.publish');
  }

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={<StackHeader title={t(`jobForm.headers.${mode}`)} />}
      footer={
        <>
          {mode !== 'edit' && (
            <DefaultAddressNote
              control={control}
              defaultAddress={initialValues.address}
              onChangePress={() => scrollToSection('location')}
            />
          )}
          <SubmitButton label={getSubmitLabel()} mutation={mutation} onPress={handleSubmit} />
        </>
      }
    >
      {notice !== undefined && <Banner tone="primary" message={notice} />}
      <View onLayout={(event) => recordSectionOffset('text', event)}>
        <TextSection control={control} category={category} />
      </View>
      {invitees.length > 0 && <InviteesSection control={control} invitees={invitees} />}
      <View onLayout={(event) => recordSectionOffset('schedule', event)}>
        <ScheduleSection control={control} />
      </View>
      <View onLayout={(event) => recordSectionOffset('pay', event)}>
        <PaySection control={control} />
      </View>
      <View onLayout={(event) => recordSectionOffset('location', event)}>
        <LocationSection control={control} />
      </View>
      <ConfirmDialog {...dialogProps} />
    </FormScreen>
  );
}
