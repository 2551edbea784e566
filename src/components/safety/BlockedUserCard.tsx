import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { UserSummary } from '../../lib/api/models';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { RowContent } from '../ui/RowContent';
import { UnblockButton } from './UnblockButton';

interface BlockedUserCardProps {
  user: UserSummary;
}

export function BlockedUserCard({ user }: BlockedUserCardProps): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  const unblockButton = <UnblockButton isCompact user={user} />;

  return (
    <Card style={[styles.card, isNarrowLayout && styles.stackedCard]}>
      <RowContent
        leading={<Avatar name={user.displayName} photoUrl={user.photoUrl} />}
        label={user.displayName}
      >
        {!isNarrowLayout && unblockButton}
      </RowContent>
      {isNarrowLayout && unblockButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingVertical: spacing.xs },
  stackedCard: { paddingBottom: spacing.lg },
});
