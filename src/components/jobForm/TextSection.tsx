import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../constants/limits';
import type { Category } from '../../lib/api/models';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { CategoryIcon } from '../categories/CategoryIcon';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { SectionCard } from '../ui/SectionCard';
import type { JobFormControlProps } from './jobFormControl';

interface TextSectionProps extends JobFormControlProps {
  category: Category;
}

/** Shows the initial title and description as a summary, until it is pressed or has an error. */
export function TextSection({ control, category }: TextSectionProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { errors, defaultValues } = useFormState({ control, name: ['title', 'description'] });
  const [isExpanded, setIsExpanded] = useState(false);
  // The state outlasts the error, so that the fields stay open while the user corrects them.
  if (!isExpanded && (errors.title ?? errors.description)) setIsExpanded(true);

  if (!isExpanded) {
    return (
      <Card onPress={() => setIsExpanded(true)} style={styles.summary}>
        {!isNarrow && <CategoryIcon category={category} />}
        <View style={styles.summaryText}>
          <AppText variant="heading" numberOfLines={3}>
            {defaultValues?.title}
          </AppText>
          <AppText variant="small" color="textMuted" numberOfLines={1}>
            {defaultValues?.description}
          </AppText>
        </View>
        <AppText variant="label" color="primary">
          {t('common.edit')}
        </AppText>
      </Card>
    );
  }

  return (
    <SectionCard title={t('jobForm.what')} icon="document-text">
      <FormTextField
        control={control}
        name="title"
        label={t('jobForm.title')}
        maxCodePoints={LIMITS.title.max}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="description"
        label={t('jobForm.description')}
        hint={t('jobForm.descriptionHint')}
        maxCodePoints={LIMITS.description.max}
        multiline
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  summaryText: { flex: 1 },
});
