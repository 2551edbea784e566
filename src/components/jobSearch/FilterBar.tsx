import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useJobSearch } from '../../context/JobSearchContext';
import { useDateFilterLabel } from '../../lib/hooks/useSearchLabels';
import { countActiveFilters } from '../../lib/utils/jobFilters';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { CountBadge } from '../ui/CountBadge';
import { CategoryFilterChips } from './CategoryFilterChips';
import { FiltersSheet } from './FiltersSheet';

/** The filter chips of the Jobs and Map tabs, which share one search. */
export function FilterBar(): ReactElement {
  const { t } = useTranslation();
  const { filters, updateFilters } = useJobSearch();
  const dateLabel = useDateFilterLabel(filters.dates);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [draft, setDraft] = useState(filters);
  // Categories picked in the sheet move into view. A pressed chip stays under the finger.
  const [leadingCategories, setLeadingCategories] = useState(filters.categories);
  const activeCount = countActiveFilters(filters);

  function openSheet(): void {
    setDraft(filters);
    setIsSheetVisible(true);
  }

  function handleSubmit(): void {
    updateFilters(draft);
    setLeadingCategories(draft.categories);
    setIsSheetVisible(false);
  }

  return (
    <>
      <ChipRow>
        <View>
          <Chip
            icon="options-outline"
            label={
              activeCount > 0
                ? t('jobs.filters.activeLabel', { count: activeCount })
                : t('jobs.filters.title')
            }
            isLabelHidden
            onPress={openSheet}
          />
          <CountBadge count={activeCount} tone="primary" style={styles.badge} />
        </View>
        {filters.dates !== 'anyDay' && (
          <Chip icon="calendar" label={dateLabel} isSelected onPress={openSheet} />
        )}
        <CategoryFilterChips
          value={filters.categories}
          leadingCategories={leadingCategories}
          onChange={(categories) => updateFilters({ categories })}
        />
      </ChipRow>
      <FiltersSheet
        isVisible={isSheetVisible}
        draft={draft}
        onDraftChange={setDraft}
        onSubmit={handleSubmit}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs, pointerEvents: 'none' },
});
