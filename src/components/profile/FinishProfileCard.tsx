import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useMe } from '../../lib/hooks/useAccount';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Tag } from '../ui/Tag';

const PARTS = ['photo', 'skills', 'bio'] as const;

/** Lists what a worker's profile lacks. A missing photo alone is a choice, and shows no card. */
export function FinishProfileCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoUrl, skills, bio } = useMe();
  const isMissing = { photo: photoUrl === null, skills: skills.length === 0, bio: bio === null };
  if (!isMissing.skills && !isMissing.bio) return null;

  return (
    <Card onPress={() => navigation.navigate('EditProfile')}>
      <View style={styles.header}>
        <IconCircle icon="sparkles" size={36} tone="accent" />
        <View style={styles.text}>
          <AppText variant="heading">{t('profile.finish.title')}</AppText>
          <AppText variant="small" color="textMuted">
            {t('profile.finish.message')}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
      <View style={styles.parts}>
        {PARTS.filter((part) => isMissing[part]).map((part) => (
          <Tag key={part} icon="add" label={t(`profile.finish.${part}`)} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
