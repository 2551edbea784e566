import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { ApiError } from '../../lib/api/apiError';
import { useMe } from '../../lib/hooks/useAccount';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { useDeletePhoto, useReplacePhoto } from '../../lib/hooks/usePhoto';
import type { PhotoSource } from '../../lib/services/photoPicker';
import { showErrorToast, showSuccessToast } from '../../lib/toast';
import { ActionMenu, type MenuAction } from '../ui/ActionMenu';
import { Avatar } from '../ui/Avatar';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Saves a new photo at once, independently of the form around it. */
export function PhotoEditor(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const replacePhoto = useReplacePhoto();
  const deletePhoto = useDeletePhoto();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function handleReplace(source: PhotoSource): void {
    replacePhoto.mutate(source, {
      onSuccess(status) {
        if (status === 'picked') showSuccessToast(t('profile.photo.saved'));
      },
    });
  }

  function handleDelete(): void {
    replacePhoto.reset();
    deletePhoto.mutate(undefined, {
      onSuccess: () => showSuccessToast(t('profile.photo.removed')),
      onError: (error) => showErrorToast(getErrorMessage(error)),
    });
  }

  const actions: MenuAction[] = [
    {
      icon: 'camera-outline',
      label: t('profile.photo.camera'),
      onPress: () => handleReplace('camera'),
    },
    {
      icon: 'images-outline',
      label: t('profile.photo.library'),
      onPress: () => handleReplace('library'),
    },
  ];
  if (me.photoUrl) {
    actions.push({
      icon: 'trash-outline',
      label: t('profile.photo.remove'),
      isDestructive: true,
      onPress: handleDelete,
    });
  }

  return (
    <>
      <View style={styles.editor}>
        <Avatar name={me.displayName} photoUrl={me.photoUrl} size={96} />
        <Button
          isCompact
          variant="tinted"
          icon="camera-outline"
          label={me.photoUrl ? t('profile.photo.change') : t('profile.photo.add')}
          isLoading={replacePhoto.isPending || deletePhoto.isPending}
          isDisabled={isOffline}
          onPress={() => setIsMenuVisible(true)}
        />
      </View>
      {replacePhoto.data === 'permissionDenied' && (
        <Banner
          message={t('profile.photo.cameraDenied')}
          action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {replacePhoto.error && (
        <Banner
          tone="danger"
          message={
            replacePhoto.error instanceof ApiError
              ? getErrorMessage(replacePhoto.error)
              : t('profile.photo.unreadable')
          }
        />
      )}
      <ActionMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('profile.photo.title')}
        actions={actions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
});
