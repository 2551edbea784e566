import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { UserSummary } from '../../lib/api/models';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { UnblockButton } from './UnblockButton';

interface BlockedUserCardProps {
  user: UserSummary;
}

export function BlockedUserCard({ user }: BlockedUserCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Avatar name={user.displayName} photoUrl={user.photoUrl} size={44} />
      <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
        {user.displayName}
      </AppText>
      <UnblockButton isCompact user={user} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    padding: spacing.md,
  },
  // The button wraps onto its own line when the name would be narrower than `flexBasis`.
  name: { flexGrow: 1, flexBasis: 110 },
});
