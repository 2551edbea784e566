import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';
import { ModalPortalHost } from './ModalPortal';

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard tone="success" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard tone="danger" message={text1} />,
};

/** Renders sheets, dialogs and toasts. They can read only the contexts above this component. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <>
      <ModalPortalHost>{children}</ModalPortalHost>
      <Toast
        config={toastConfig}
        topOffset={insets.top + spacing.xxs}
        animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      />
    </>
  );
}

interface ToastCardProps {
  tone: 'success' | 'danger';
  message: string | undefined;
}

function ToastCard({ tone, message }: ToastCardProps): ReactElement {
  const styles = useStyles();

  return (
    <View role="status" style={styles.toast}>
      <IconCircle icon={tone === 'success' ? 'checkmark' : 'alert'} tone={tone} size={36} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  // Large enough to cover a screen's header whole: a half-covered title looks like a collision.
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    // The header's buttons stay usable under a toast.
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
