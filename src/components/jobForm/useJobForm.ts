import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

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
import type { Invitee } from './InviteesSection';
import type { JobFormControlProps } from './jobFormControl';
import { useSectionScrolling, type SectionScrolling } from './useSectionScrolling';

const API_FIELD_ALIASES = {
  payCents: 'pay',
  placeId: 'place',
  lat: 'point',
  lng: 'point',
} as const;

export interface JobFormOptions {
  category: Category;
  /** Read once, when the form mounts. */
  initialValues: InitialJobValues;
  /** The workers to invite with the job. All are selected at first. */
  invitees?: Invitee[];
  mutation: JobMutation<JobSubmission>;
  onSaved: () => void;
}

interface JobFormState extends JobFormControlProps {
  scrolling: SectionScrolling;
  discardDialogProps: ReturnType<typeof useDiscardGuard>['dialogProps'];
  /** Saves valid values, or scrolls to the first error. */
  handleSubmit: () => void;
}

export function useJobForm({
  category,
  initialValues,
  invitees = [],
  mutation,
  onSaved,
}: JobFormOptions): JobFormState {
  const { t } = useTranslation();
  const { locale } = useLanguage();
  const form = useForm<JobFormValues, unknown, ValidJobFormValues>({
    defaultValues: { ...initialValues, invitedWorkerIds: invitees.map(({ id }) => id) },
    resolver: (values, context, options) =>
      standardSchemaResolver(createJobFormSchema(t, locale, values.place))(
        values,
        context,
        options,
      ),
    shouldFocusError: false,
  });
  const showFieldErrors = useServerFieldErrors(form, API_FIELD_ALIASES);
  const { dialogProps, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const scrolling = useSectionScrolling((name) => form.getFieldState(name).invalid);

  function handleSuccess(): void {
    allowLeaving();
    onSaved();
  }

  function handleError(error: Error): void {
    if (showFieldErrors(error)) scrolling.scrollToFirstError();
  }

  function saveValues(values: ValidJobFormValues): void {
    mutation.mutate(
      { fields: toJobFields(t, category, values), invitedWorkerIds: values.invitedWorkerIds },
      { onSuccess: handleSuccess, onError: handleError },
    );
  }

  function handleSubmit(): void {
    Keyboard.dismiss();
    void form.handleSubmit(saveValues, scrolling.scrollToFirstError)();
  }

  return { control: form.control, scrolling, discardDialogProps: dialogProps, handleSubmit };
}
