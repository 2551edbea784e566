import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';

interface DetailRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
}

export function DetailRow({ icon, tone, title, detail }: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="small" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center' },
});
