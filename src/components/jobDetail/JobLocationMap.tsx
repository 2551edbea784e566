import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Job } from '../../lib/api/models';
import { useDistanceLabel } from '../../lib/hooks/useSearchLabels';
import { getApproximatePoint, getExactPoint, getPlaceName } from '../../lib/utils/jobLocation';
import { MapPreview } from '../map/MapPreview';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function JobLocationMap({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const distanceLabel = useDistanceLabel(job);
  const exactPoint = getExactPoint(job);
  const isAddressPending = job.address === undefined && job.status === 'open';
  const precisionLabel = exactPoint ? t('map.exactLocation') : t('jobDetail.approximateArea');

  return (
    <MapPreview
      coordinates={exactPoint ?? getApproximatePoint(job)}
      isExact={exactPoint !== null}
      caption={
        <>
          <AppText variant="label">{`${getPlaceName(job)} · ${distanceLabel}`}</AppText>
          <View style={styles.precision}>
            {isAddressPending && <Icon name="lock-closed" size={12} color="textMuted" />}
            <AppText variant="caption" color="textMuted" style={styles.precisionText}>
              {isAddressPending ? t('jobDetail.addressHidden') : precisionLabel}
            </AppText>
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  precision: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  precisionText: { flexShrink: 1 },
});
