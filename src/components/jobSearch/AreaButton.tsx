import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { SearchArea } from '../../lib/utils/jobSearch';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';

export const AREA_ICONS: Record<SearchArea['source'], IconName> = {
  device: 'navigate',
  home: 'home',
  place: 'location',
  mapPoint: 'map',
};

interface AreaButtonProps {
  icon: IconName;
  areaLabel: string;
  radiusKm: number;
  onPress: () => void;
}

/** Names the search centre and the radius that are in use. */
export function AreaButton({ icon, areaLabel, radiusKm, onPress }: AreaButtonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ScalePressable
      aria-label={t('jobs.area.change', { area: areaLabel, radiusKm })}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={14} color="primary" />
      <AppText variant="label" color="primary" numberOfLines={1} style={styles.label}>
        {areaLabel}
      </AppText>
      <AppText variant="label" color="primary" style={styles.radius}>
        {`· ${t('jobs.distance', { distanceKm: radiusKm })}`}
      </AppText>
      <Icon name="chevron-down" size={16} color="primary" />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    // The padding extends the touch area to 44 without moving the text.
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  label: { flexShrink: 1 },
  radius: { flexShrink: 0 },
});
