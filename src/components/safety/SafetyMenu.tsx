import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../lib/api/models';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import type { RootStackParamList } from '../../navigation/types';
import { ActionMenu, type MenuAction } from '../ui/ActionMenu';
import { IconButton, type IconButtonVariant } from '../ui/IconButton';
import { BlockDialog } from './BlockDialog';

interface SafetyMenuProps {
  user: Pick<UserSummary, 'id' | 'displayName' | 'isDeleted'>;
  /** Defaults to the user's profile. */
  reportTarget?: RootStackParamList['Report'];
  canBlock?: boolean;
  onBlocked?: () => void;
  buttonVariant?: IconButtonVariant;
}

/** The "more options" button of a header, with Report and Block. */
export function SafetyMenu({
  user,
  reportTarget = { targetType: 'user', targetId: user.id },
  canBlock = !user.isDeleted,
  onBlocked,
  buttonVariant,
}: SafetyMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const reportAction: MenuAction = {
    icon: 'flag-outline',
    label: t(`safety.report.titles.${reportTarget.targetType}`),
    onPress: () => navigation.navigate('Report', reportTarget),
  };
  const blockAction: MenuAction = {
    icon: 'ban-outline',
    label: t('safety.block.action', { name: user.displayName }),
    description: isOffline ? t('common.offlineAction') : undefined,
    isDestructive: true,
    isDisabled: isOffline,
    onPress: () => setIsDialogVisible(true),
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant={buttonVariant}
        label={t('common.moreOptions')}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('common.moreOptions')}
        actions={canBlock ? [reportAction, blockAction] : [reportAction]}
      />
      {isDialogVisible && (
        <BlockDialog user={user} onBlocked={onBlocked} onClose={() => setIsDialogVisible(false)} />
      )}
    </>
  );
}
