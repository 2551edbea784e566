import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Controller, useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';

import { LIMITS } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import type { PendingRating } from '../../lib/api/models';
import { useDiscardGuard } from '../../lib/hooks/useDiscardGuard';
import { useCreateRating } from '../../lib/hooks/usePendingRatings';
import { useSectionScrolling } from '../../lib/hooks/useSectionScrolling';
import { useServerFieldErrors } from '../../lib/hooks/useServerFieldErrors';
import { createTextSchema } from '../../lib/utils/textSchema';
import { SubmitButton } from '../query/SubmitButton';
import { AppText } from '../ui/AppText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FormScreen } from '../ui/FormScreen';
import { FormTextField } from '../ui/FormTextField';
import { StackHeader } from '../ui/StackHeader';
import { TextLink } from '../ui/TextLink';
import { PaidAsAgreedField } from './PaidAsAgreedField';
import { RateeHeader } from './RateeHeader';
import { StarsField } from './StarsField';

interface RatingValues {
  stars: number;
  wasPaidAsAgreed: boolean | null;
  comment: string;
}

interface RatingFormProps {
  pendingRating: PendingRating;
  title?: string;
  onSent: () => void;
  /** Offers Skip, until a comment is typed that skipping would lose. */
  onSkip?: () => void;
}

function createRatingSchema(t: TFunction): z.ZodType<RatingValues> {
  return z.object({
    stars: z.number().min(1, t('ratings.starsRequired')),
    wasPaidAsAgreed: z.boolean().nullable(),
    comment: createTextSchema(t, LIMITS.ratingComment.max),
  });
}

export function RatingForm({
  pendingRating,
  title,
  onSent,
  onSkip,
}: RatingFormProps): ReactElement {
  const { t } = useTranslation();
  const createRating = useCreateRating(pendingRating.job.id);
  const form = useForm<RatingValues>({
    defaultValues: { stars: 0, wasPaidAsAgreed: null, comment: '' },
    resolver: standardSchemaResolver(createRatingSchema(t)),
  });
  const { control, formState } = form;
  const hasComment = formState.dirtyFields.comment === true;
  const showFieldErrors = useServerFieldErrors(form);
  const { dialogProps, allowLeaving } = useDiscardGuard(hasComment);
  const { scrollRef, recordSectionOffset, scrollToSection } = useSectionScrolling<'stars'>();

  function sendRating({ wasPaidAsAgreed, ...values }: RatingValues): void {
    const rating = {
      ...values,
      rateeId: pendingRating.ratee.id,
      wasPaidAsAgreed: wasPaidAsAgreed ?? undefined,
    };
    createRating.mutate(rating, {
      onSuccess: () => {
        allowLeaving();
        onSent();
      },
      onError: showFieldErrors,
    });
  }

  function handleInvalid(errors: FieldErrors<RatingValues>): void {
    if (errors.stars) scrollToSection('stars');
  }

  function handleSubmit(): void {
    Keyboard.dismiss();
    void form.handleSubmit(sendRating, handleInvalid)();
  }

  return (
    <FormScreen
      scrollRef={scrollRef}
      background="surface"
      header={
        <StackHeader
          backIcon="close"
          title={title}
          right={onSkip && !hasComment && <TextLink label={t('ratings.skip')} onPress={onSkip} />}
        />
      }
      footer={
        <SubmitButton label={t('ratings.send')} mutation={createRating} onPress={handleSubmit} />
      }
    >
      <RateeHeader pendingRating={pendingRating} />
      <View onLayout={(event) => recordSectionOffset('stars', event)} style={styles.fields}>
        <Controller
          control={control}
          name="stars"
          render={({ field, fieldState }) => (
            <StarsField
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        {pendingRating.raterRole === 'worker' && (
          <Controller
            control={control}
            name="wasPaidAsAgreed"
            render={({ field }) => (
              <PaidAsAgreedField value={field.value} onChange={field.onChange} />
            )}
          />
        )}
        <FormTextField
          control={control}
          name="comment"
          label={t('ratings.comment')}
          placeholder={t(`ratings.commentPlaceholder.${pendingRating.raterRole}`)}
          maxCodePoints={LIMITS.ratingComment.max}
          multiline
        />
      </View>
      <AppText variant="small" color="textMuted" align="center">
        {t('ratings.publicationHint')}
      </AppText>
      <ConfirmDialog {...dialogProps} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl },
});
