import {
  createContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useRequiredContext } from '../../context/useRequiredContext';

/** The ids of the mounted portals, the topmost last, and their setter. */
const ModalStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>] | null>(
  null,
);

export function ModalPortalHost({ children }: PropsWithChildren): ReactElement {
  const modalStack = useState<string[]>([]);
  const [portalIds] = modalStack;

  return (
    <ModalStackContext value={modalStack}>
      <Portal.Host>
        <Layer isCovered={portalIds.length > 0}>{children}</Layer>
      </Portal.Host>
    </ModalStackContext>
  );
}

/** Renders `children` above the screens and earlier portals, and hides those from screen readers. */
export function ModalPortal({ children }: PropsWithChildren): ReactElement {
  const id = useId();
  const [portalIds, setPortalIds] = useRequiredContext(ModalStackContext, 'ModalStackContext');

  useEffect(() => {
    setPortalIds((ids) => [...ids, id]);
    return () => setPortalIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setPortalIds]);

  // A layout effect runs before the portal mounts, so an `autoFocus` field inside keeps its focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Layer isCovered={portalIds.at(-1) !== id}>{children}</Layer>
    </Portal>
  );
}

function Layer({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>): ReactElement {
  return (
    <View
      // A flattened view would be created, and its children reparented, when these props change.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
