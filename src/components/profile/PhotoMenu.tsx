import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '../../lib/services/photoPicker';
import { ActionMenu, type MenuAction } from '../ui/ActionMenu';

interface PhotoMenuProps {
  isVisible: boolean;
  hasPhoto: boolean;
  onPick: (source: PhotoSource) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function PhotoMenu({
  hasPhoto,
  onPick,
  onRemove,
  ...menuProps
}: PhotoMenuProps): ReactElement {
  const { t } = useTranslation();

  const actions: MenuAction[] = [
    { icon: 'camera-outline', label: t('profile.photo.camera'), onPress: () => onPick('camera') },
    { icon: 'images-outline', label: t('profile.photo.library'), onPress: () => onPick('library') },
  ];
  if (hasPhoto) {
    actions.push({
      icon: 'trash-outline',
      label: t('profile.photo.remove'),
      isDestructive: true,
      onPress: onRemove,
    });
  }

  return <ActionMenu title={t('profile.photo.title')} actions={actions} {...menuProps} />;
}
