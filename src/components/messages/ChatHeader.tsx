import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import type { UserSummary } from '../../lib/api/models';
import { useDisplayName } from '../../lib/hooks/useDisplayName';
import { SafetyMenu } from '../safety/SafetyMenu';
import { AppText, MAX_HEADER_FONT_SCALE } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { ScalePressable } from '../ui/ScalePressable';
import { StackHeader } from '../ui/StackHeader';

interface ChatHeaderProps {
  /** Undefined until the conversation has loaded. */
  user: UserSummary | undefined;
}

export const ChatHeader = memo(function ChatHeader({ user }: ChatHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getDisplayName = useDisplayName();
  if (!user) return <StackHeader title={t('messages.title')} />;

  const name = getDisplayName(user);
  return (
    <StackHeader right={!user.isDeleted && <SafetyMenu user={user} />}>
      <ScalePressable
        aria-label={user.isDeleted ? name : t('messages.viewProfile', { name })}
        disabled={user.isDeleted}
        onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
        style={styles.user}
      >
        <Avatar name={name} photoUrl={user.photoUrl} size={40} />
        <AppText
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </AppText>
      </ScalePressable>
    </StackHeader>
  );
});

const styles = StyleSheet.create({
  user: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.compactControl,
  },
  name: { flex: 1 },
});
