import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ApiError } from '../../lib/api/apiError';
import type { Category, Job } from '../../lib/api/models';
import { useDiscardGuard } from '../../lib/hooks/useDiscardGuard';
import type { JobMutation, JobSubmission } from '../../lib/hooks/useJobMutations';
import { useLanguage } from '../../lib/hooks/useLanguage';
import { useSectionScrolling, type SectionScrolling } from '../../lib/hooks/useSectionScrolling';
import { useServerFieldErrors } from '../../lib/hooks/useServerFieldErrors';
import {
  createJobFormSchema,
  type JobFormValues,
  type ValidJobFormValues,
} from '../../lib/utils/jobFormSchema';
import { toJobFields, type InitialJobValues } from '../../lib/utils/jobFormValues';
import type { Invitee } from './InviteesSection';
import type { JobFormControlProps } from './jobFormControl';

const API_FIELD_ALIASES = {
  payCents: 'pay',
  placeId: 'place',
  lat: 'point',
  lng: 'point',
} as const;

/** In the order of the form. */
const SECTIONS = [
  { name: 'text', fields: ['title', 'description'] },
  { name: 'schedule', fields: ['date', 'startTime', 'durationHours'] },
  { name: 'pay', fields: ['payType', 'pay', 'workersNeeded'] },
  { name: 'location', fields: ['place', 'address', 'point'] },
  { name: 'arrival', fields: ['arrivalNotes'] },
] as const satisfies { name: string; fields: (keyof JobFormValues)[] }[];

type SectionName = (typeof SECTIONS)[number]['name'];

export type JobFormMode = 'create' | 'edit' | 'repost';

export interface JobFormOptions {
  mode: JobFormMode;
  category: Category;
  /** Read once, when the form mounts. */
  initialValues: InitialJobValues;
  /** The workers to invite with the job. All are selected at first. */
  invitees?: Invitee[];
  mutation: JobMutation<JobSubmission>;
  onSaved: (job: Job, submission: JobSubmission) => void;
}

interface JobFormState extends JobFormControlProps {
  scrolling: SectionScrolling<SectionName>;
  discardDialogProps: ReturnType<typeof useDiscardGuard>['dialogProps'];
  focusAddress: () => void;
  handleAddressChange: () => void;
  /** Saves valid values, or scrolls to the first error. */
  handleSubmit: () => void;
}

export function useJobForm({
  mode,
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
  const scrolling = useSectionScrolling<SectionName>();

  // Notes that were copied from an earlier job, such as a gate code, belong to that job's address.
  function handleAddressChange(): void {
    const hasCopiedNotes =
      mode !== 'edit' &&
      initialValues.arrivalNotes !== '' &&
      form.getValues('arrivalNotes') === initialValues.arrivalNotes;
    if (hasCopiedNotes) form.setValue('arrivalNotes', '');
  }

  function scrollToFirstError(): void {
    const section = SECTIONS.find(({ fields }) =>
      fields.some((name) => form.getFieldState(name).invalid),
    );
    if (section) scrolling.scrollToSection(section.name);
  }

  function handleSuccess(job: Job, submission: JobSubmission): void {
    allowLeaving();
    onSaved(job, submission);
  }

  function handleError(error: Error, { fields }: JobSubmission): void {
    if (!showFieldErrors(error)) return;

    // pay_decreased also means that the same fixed pay would cover more hours.
    const isPayDecreased =
      error instanceof ApiError && error.fieldErrors.payCents?.code === 'pay_decreased';
    const hasAddedHours = fields.durationHours > initialValues.durationHours;
    if (isPayDecreased && hasAddedHours && fields.payType === 'fixed') {
      form.setError('pay', { message: t('jobForm.errors.pay.addedHours') });
    }
    scrollToFirstError();
  }

  function saveValues(values: ValidJobFormValues): void {
    mutation.mutate(
      { fields: toJobFields(t, category, values), invitedWorkerIds: values.invitedWorkerIds },
      { onSuccess: handleSuccess, onError: handleError },
    );
  }

  function handleSubmit(): void {
    Keyboard.dismiss();
    void form.handleSubmit(saveValues, scrollToFirstError)();
  }

  return {
    control: form.control,
    scrolling,
    discardDialogProps: dialogProps,
    focusAddress: () => form.setFocus('address'),
    handleAddressChange,
    handleSubmit,
  };
}
