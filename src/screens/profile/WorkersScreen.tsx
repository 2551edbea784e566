import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteToJobButton } from '../../components/invitations/InviteToJobButton';
import { AreaButton } from '../../components/jobSearch/AreaButton';
import { CategoryFilterChips } from '../../components/jobSearch/CategoryFilterChips';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { QueryList } from '../../components/query/QueryList';
import { Button } from '../../components/ui/Button';
import { ChipRow } from '../../components/ui/ChipRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import { WorkerAreaSheet } from '../../components/workers/WorkerAreaSheet';
import { WorkerCard } from '../../components/workers/WorkerCard';
import type { Category, DirectoryWorker, Place, RadiusKm } from '../../lib/api/models';
import { useMe } from '../../lib/hooks/useAccount';
import { useWorkers } from '../../lib/hooks/useWorkers';
import { getHomePlace } from '../../lib/utils/homePlace';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM } from '../../lib/utils/jobFilters';

export function WorkersScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const [chosenPlace, setChosenPlace] = useState<Place | null>(null);
  const [radiusKm, setRadiusKm] = useState<RadiusKm>(DEFAULT_RADIUS_KM);
  const [skills, setSkills] = useState<Category[]>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const place = chosenPlace ?? getHomePlace(me);
  const search = { lat: place.lat, lng: place.lng, radiusKm, category: skills };
  const query = useWorkers(search);

  return (
    <Screen>
      <TabHeader
        title={t('workers.title')}
        subtitle={
          <AreaButton
            icon="location"
            areaLabel={place.label}
            radiusKm={radiusKm}
            onPress={() => setIsSheetVisible(true)}
          />
        }
        right={<NotificationBell />}
      />
      <ChipRow>
        <CategoryFilterChips value={skills} onChange={setSkills} />
      </ChipRow>
      <QueryList
        // The key resets the scroll offset when the search changes.
        key={JSON.stringify(search)}
        query={query}
        items={query.data ?? []}
        keyExtractor={(worker) => worker.id}
        renderItem={renderWorker}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('workers.empty.title')}
            message={t('workers.empty.message')}
          >
            {radiusKm < MAX_RADIUS_KM && (
              <Button
                label={t('workers.empty.widen', { radiusKm: MAX_RADIUS_KM })}
                onPress={() => setRadiusKm(MAX_RADIUS_KM)}
              />
            )}
            {skills.length > 0 ? (
              <Button
                label={t('workers.empty.clearSkills')}
                variant="tinted"
                onPress={() => setSkills([])}
              />
            ) : (
              <Button
                label={t('workers.empty.changeArea')}
                variant="tinted"
                onPress={() => setIsSheetVisible(true)}
              />
            )}
          </EmptyState>
        }
      />
      <WorkerAreaSheet
        isVisible={isSheetVisible}
        place={place}
        radiusKm={radiusKm}
        onPlaceChange={setChosenPlace}
        onRadiusChange={setRadiusKm}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

function renderWorker({ item: worker }: { item: DirectoryWorker }): ReactElement {
  // The key stops a recycled list cell from keeping another worker's sheet open.
  return (
    <WorkerCard
      worker={worker}
      action={<InviteToJobButton key={worker.id} worker={worker} isCompact />}
    />
  );
}
