import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Category } from '../../lib/api/models';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { CategoryIcon } from '../categories/CategoryIcon';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface TemplateCardProps {
  category: Category;
  onPress: () => void;
}

export function TemplateCard({ category, onPress }: TemplateCardProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();

  return (
    <Card onPress={onPress} style={isNarrow ? styles.row : styles.tile}>
      <CategoryIcon category={category} size={52} />
      <View style={styles.text}>
        <AppText variant="heading">{t(`categories.${category}`)}</AppText>
        <AppText variant="small" color="textMuted">
          {t(`templates.${category}.hint`)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flexShrink: 1 },
});
