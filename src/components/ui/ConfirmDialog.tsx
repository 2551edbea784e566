import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, useWindowDimensions, type ViewStyle } from 'react-native';
import { Modal } from 'react-native-paper';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useBlurHandler } from '../../lib/hooks/useBlurHandler';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { ModalPortal } from './ModalPortal';
import { ModalTitle } from './ModalTitle';
import { useOverflowDivider } from './useOverflowDivider';

const MAX_HEIGHT_RATIO = 0.88;

// Paper fades a Modal in only when `visible` changes, not when it mounts.
const FADE_IN_ANIMATION: CSSAnimationProperties<ViewStyle> = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: '150ms',
};

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Also prevents dismissal, so that the result of the request is always seen. */
  isLoading?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const overflowDividerProps = useOverflowDivider();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  useBlurHandler(isVisible && !isLoading, onCancel);

  // Portals stack in mount order, so mounting on demand puts the dialog above an open sheet.
  if (!isVisible) return null;

  return (
    <ModalPortal>
      <Animated.View style={[StyleSheet.absoluteFill, FADE_IN_ANIMATION]}>
        <Modal
          visible
          dismissable={!isLoading}
          // Paper calls this for VoiceOver's escape gesture even when `dismissable` is false.
          onDismiss={isLoading ? undefined : onCancel}
          overlayAccessibilityLabel={t('common.close')}
          style={styles.overlay}
          contentContainerStyle={styles.dialog}
        >
          <View role="dialog" aria-label={title} style={{ maxHeight }}>
            <ScrollView
              {...overflowDividerProps}
              alwaysBounceVertical={false}
              contentContainerStyle={styles.text}
            >
              <ModalTitle title={title} />
              <AppText color="textMuted">{message}</AppText>
            </ScrollView>
            <View style={styles.actions}>
              {error ? <Banner tone="danger" message={error} /> : null}
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                isLoading={isLoading}
                onPress={onConfirm}
              />
              <Button
                variant="outline"
                label={cancelLabel ?? t('common.cancel')}
                isDisabled={isLoading}
                onPress={onCancel}
              />
            </View>
          </View>
        </Modal>
      </Animated.View>
    </ModalPortal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { paddingHorizontal: '5%' },
  dialog: { borderRadius: radii.sheet, backgroundColor: colors.surface },
  text: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.xs },
  actions: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.md },
}));
