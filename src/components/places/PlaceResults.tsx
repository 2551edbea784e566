import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Place } from '../../lib/api/models';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { usePlaceSearch } from '../../lib/hooks/usePlaces';
import { Banner } from '../ui/Banner';
import { Divider } from '../ui/Divider';
import { LinkRow } from '../ui/LinkRow';
import { SkeletonList } from '../ui/SkeletonList';

interface PlaceResultsProps {
  text: string;
  onSelect: (place: Place) => void;
}

export function PlaceResults({ text, onSelect }: PlaceResultsProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data: places, error, isPlaceholderData, refetch } = usePlaceSearch(text);

  if (error) {
    const action = { label: t('common.retry'), onPress: () => void refetch() };
    return <Banner tone="danger" message={getErrorMessage(error)} action={action} />;
  }
  if (!places) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        <SkeletonList variant="row" count={3} />
      </View>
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
