import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Place } from '../../lib/api/models';
import { useAnnouncement } from '../../lib/hooks/useAnnouncement';
import { usePlaceSearch } from '../../lib/hooks/usePlaces';
import { ErrorBanner } from '../query/ErrorBanner';
import { Banner } from '../ui/Banner';
import { Divider } from '../ui/Divider';
import { LinkRow } from '../ui/LinkRow';
import { LoadingView } from '../ui/LoadingView';
import { SkeletonList } from '../ui/SkeletonList';

interface PlaceResultsProps {
  text: string;
  onSelect: (place: Place) => void;
}

export function PlaceResults({ text, onSelect }: PlaceResultsProps): ReactElement {
  const { t } = useTranslation();
  const { data: places, error, isPlaceholderData, refetch } = usePlaceSearch(text);
  useAnnouncement(places?.length === 0 ? t('places.noResults') : undefined);

  if (error) return <ErrorBanner error={error} onRetry={refetch} />;
  if (!places) {
    return (
      <LoadingView>
        <SkeletonList variant="row" count={3} />
      </LoadingView>
    );
  }
  if (places.length === 0) return <Banner tone="neutral" message={t('places.noResults')} />;

  return (
    <View aria-busy={isPlaceholderData} style={isPlaceholderData && styles.outdated}>
      {places.map((place, index) => (
        <Fragment key={place.id}>
          {index > 0 && <Divider />}
          <LinkRow icon="location-outline" label={place.label} onPress={() => onSelect(place)} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.65 },
});
