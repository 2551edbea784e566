import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryList } from '../../components/query/QueryList';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { MonthSummary } from '../../components/workRecord/MonthSummary';
import { WorkRecordCard } from '../../components/workRecord/WorkRecordCard';
import { WorkRecordSkeleton } from '../../components/workRecord/WorkRecordSkeleton';
import { spacing } from '../../constants/theme';
import type { WorkRecordEntry, WorkRecordMonth } from '../../lib/api/models';
import { useMe } from '../../lib/hooks/useAccount';
import { useWorkRecord } from '../../lib/hooks/useWorkRecord';
import type { RootScreenProps } from '../../navigation/types';

type WorkRecordRow = WorkRecordMonth | WorkRecordEntry;

function renderRow({ item: row }: ListRenderItemInfo<WorkRecordRow>): ReactElement {
  return 'month' in row ? <MonthSummary month={row} /> : <WorkRecordCard entry={row} />;
}

export function WorkRecordScreen({ navigation }: RootScreenProps<'WorkRecord'>): ReactElement {
  const { t } = useTranslation();
  const { activeRole } = useMe();
  const workRecord = useWorkRecord();
  const rows = workRecord.data?.flatMap((month) => [month, ...month.entries]) ?? [];

  return (
    <Screen>
      <StackHeader title={t('workRecord.title')} />
      <QueryList
        query={workRecord}
        items={rows}
        renderItem={renderRow}
        keyExtractor={(row) => ('month' in row ? row.month : row.applicationId)}
        getItemType={(row) => ('month' in row ? 'month' : 'entry')}
        ListFooterComponent={
          <AppText variant="small" color="textMuted" align="center" style={styles.note}>
            {t('workRecord.note')}
          </AppText>
        }
        skeleton={<WorkRecordSkeleton />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('workRecord.empty.title')}
            message={t('workRecord.empty.message')}
          >
            {activeRole === 'worker' && (
              <Button
                label={t('workRecord.empty.action')}
                onPress={() => navigation.popTo('Home', { screen: 'Jobs' })}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg },
});
