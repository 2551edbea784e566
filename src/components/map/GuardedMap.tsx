import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../context/ServicesContext';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useIsScreenVisible } from '../../lib/hooks/useIsScreenVisible';
import type { MapViewProps } from '../../lib/services/mapView';
import { ErrorBoundary } from '../ErrorBoundary';

type DerivedPropName = 'colorScheme' | 'isScreenFocused' | 'isMotionReduced' | 'onLoad';

interface GuardedMapProps extends Omit<MapViewProps, DerivedPropName> {
  /** Drawn over the map, and removed with it. */
  overlay?: ReactNode;
  /** Drawn below the map, and removed with it. */
  footer?: ReactNode;
  /** `onRetry` is undefined when another attempt cannot succeed. */
  renderFallback: (onRetry?: () => void) => ReactNode;
}

const LOAD_TIMEOUT_MS = 10_000;

/** Fills its parent with a map, or with a fallback after a missing key, a timeout or an error. */
export function GuardedMap({
  overlay,
  footer,
  renderFallback,
  ...mapProps
}: GuardedMapProps): ReactNode {
  const styles = useStyles();
  const { map, crashReporter } = useServices();
  const { isDark } = useTheme();
  const isScreenFocused = useIsFocused();
  const isScreenVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'timedOut'>('loading');

  // react-native-maps has no error callback, so a missing load event is the only sign of failure.
  useEffect(() => {
    // A map that is not visible draws no tiles.
    if (status !== 'loading' || !isScreenVisible) return undefined;
    const timer = setTimeout(() => setStatus('timedOut'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, isScreenVisible]);

  if (!map.isConfigured) return renderFallback();
  if (status === 'timedOut') return renderFallback(() => setStatus('loading'));

  return (
    <ErrorBoundary
      renderFallback={renderFallback}
      onError={(error) => crashReporter.recordError(error)}
    >
      <View style={[styles.map, !mapProps.isInteractive && styles.inert]}>
        <map.MapView
          {...mapProps}
          colorScheme={isDark ? 'dark' : 'light'}
          isScreenFocused={isScreenFocused}
          isMotionReduced={isMotionReduced}
          onLoad={() => setStatus('loaded')}
        />
        {overlay}
      </View>
      {footer}
    </ErrorBoundary>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { flex: 1, backgroundColor: colors.surfaceMuted },
  // A native map would otherwise capture the scroll gesture of its screen.
  inert: { pointerEvents: 'none' },
}));
