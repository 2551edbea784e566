import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

interface DiscardGuard {
  /** Props for a `ConfirmDialog`. */
  dialogProps: {
    isVisible: boolean;
    isDestructive: boolean;
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel: string;
    onConfirm: () => void;
    onCancel: () => void;
  };
  /** Disables the guard. Call it before navigating away after a successful save. */
  allowLeaving: () => void;
}

/** Intercepts the removal of the screen while `isDirty`, and resumes it after confirmation. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  function handleConfirm(): void {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  function allowLeaving(): void {
    isLeavingAllowed.current = true;
  }

  return {
    dialogProps: {
      isVisible: pendingAction !== null,
      isDestructive: true,
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      onConfirm: handleConfirm,
      onCancel: () => setPendingAction(null),
    },
    allowLeaving,
  };
}
