import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes } from '../../constants/theme';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/** Follows the main action in a row. In a narrow layout it has no text, so that the row fits. */
export function MessageButton({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const buttonProps = {
    label: t('jobDetail.message'),
    icon: 'chatbubble-outline',
    variant: 'outline',
    onPress: () => navigation.navigate('Chat', { conversationId }),
  } as const;

  return isNarrow ? (
    <IconButton {...buttonProps} shape="square" style={styles.iconButton} />
  ) : (
    <Button {...buttonProps} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  iconButton: { width: 64, height: sizes.control },
  button: { minWidth: '42%' },
});
