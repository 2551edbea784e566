import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { hasErrorCode } from '../../lib/api/apiError';
import { useMe } from '../../lib/hooks/useAccount';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { usePickPhoto, useSavePhoto } from '../../lib/hooks/usePhoto';
import type { PhotoPickResult, PhotoSource } from '../../lib/services/photoPicker';
import { showSuccessToast } from '../../lib/toast';
import { ErrorBanner } from '../query/ErrorBanner';
import { Avatar } from '../ui/Avatar';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { PhotoMenu } from './PhotoMenu';

/** Saves a new photo at once, independently of the form around it. */
export function PhotoEditor(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const pickPhoto = usePickPhoto();
  const savePhoto = useSavePhoto();
  const isOffline = useIsOffline();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isPhotoRejected = hasErrorCode(savePhoto.error, 'photo_invalid');

  function submitPhoto(jpegBase64: string | null): void {
    const message = jpegBase64 === null ? t('profile.photo.removed') : t('profile.photo.saved');
    savePhoto.mutate(jpegBase64, { onSuccess: () => showSuccessToast(message) });
  }

  function handlePickResult(result: PhotoPickResult): void {
    if (result.status === 'picked') submitPhoto(result.jpegBase64);
  }

  function handlePick(source: PhotoSource): void {
    savePhoto.reset();
    pickPhoto.mutate(source, { onSuccess: handlePickResult });
  }

  function handleRemove(): void {
    pickPhoto.reset();
    submitPhoto(null);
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
          isLoading={pickPhoto.isPending || savePhoto.isPending}
          isDisabled={isOffline}
          onPress={() => setIsMenuVisible(true)}
        />
      </View>
      {pickPhoto.data?.status === 'permissionDenied' && (
        <Banner
          message={t('profile.photo.cameraDenied')}
          action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {pickPhoto.isError && <Banner tone="danger" message={t('profile.photo.unreadable')} />}
      {savePhoto.isError && (
        <ErrorBanner
          error={savePhoto.error}
          onRetry={isPhotoRejected ? undefined : () => submitPhoto(savePhoto.variables)}
        />
      )}
      <PhotoMenu
        isVisible={isMenuVisible}
        hasPhoto={me.photoUrl !== null}
        onPick={handlePick}
        onRemove={handleRemove}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
});
