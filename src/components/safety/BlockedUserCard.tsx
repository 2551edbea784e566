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
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  name: { flex: 1 },
});
