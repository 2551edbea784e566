import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface SectionCardProps {
  title: string;
  icon?: IconName;
  children: ReactNode;
}

export function SectionCard({ title, icon, children }: SectionCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        {icon && <Icon name={icon} color="primary" />}
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
