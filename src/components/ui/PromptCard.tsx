import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { EqualColumns } from './EqualColumns';

interface PromptCardProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  style?: StyleProp<ViewStyle>;
  /** The buttons that answer the prompt. */
  children: ReactNode;
}

/** A highlighted question at the top of a list. */
export function PromptCard({
  leading,
  title,
  subtitle,
  style,
  children,
}: PromptCardProps): ReactElement {
  return (
    <Card variant="tinted" style={style}>
      <View style={styles.row}>
        {leading}
        <View style={styles.text}>
          <AppText role="heading" variant="heading" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="small" color="textMuted" numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
      </View>
      <EqualColumns minColumnWidth={120}>{children}</EqualColumns>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
