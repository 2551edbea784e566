import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useIsScreenVisible } from '../../lib/hooks/useIsScreenVisible';
import type { MapViewProps } from '../../lib/services/map';
import { ErrorBoundary } from '../ErrorBoundary';

interface GuardedMapProps extends Omit<MapViewProps, 'colorScheme' | 'onLoad'> {
  onLoad?: () => void;
  /** Controls that are drawn over the map, and removed with it. */
  overlay?: ReactNode;
  /** `onRetry` is undefined when another attempt cannot succeed. */
  renderFallback: (onRetry?: () => void) => ReactNode;
}

const LOAD_TIMEOUT_MS = 10_000;

/** Fills its parent with a map, or with a fallback after a missing key, a timeout or an error. */
export function GuardedMap({
  onLoad,
  overlay,
  renderFallback,
  ...mapProps
}: GuardedMapProps): ReactNode {
  const { map, crashReporter } = useServices();
  const { isDark } = useTheme();
  const isScreenVisible = useIsScreenVisible();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'timedOut'>('loading');

  // react-native-maps has no error callback, so a missing load event is the only sign of failure.
  useEffect(() => {
    // A map that is not visible draws no tiles.
    if (status !== 'loading' || !isScreenVisible) return;
    const timer = setTimeout(() => setStatus('timedOut'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, isScreenVisible]);

  function handleLoad(): void {
    // Google Maps on iOS reports a load after every camera move.
    if (status === 'loaded') return;
    setStatus('loaded');
    onLoad?.();
  }

  if (!map.isConfigured) return renderFallback();
  if (status === 'timedOut') return renderFallback(() => setStatus('loading'));

  return (
    <ErrorBoundary
      renderFallback={renderFallback}
      onError={(error) => crashReporter.recordError(error)}
    >
      <View style={[StyleSheet.absoluteFill, !mapProps.isInteractive && styles.inert]}>
        <map.MapView {...mapProps} colorScheme={isDark ? 'dark' : 'light'} onLoad={handleLoad} />
      </View>
      {overlay}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  // A native map would otherwise capture the scroll gesture of its screen.
  inert: { pointerEvents: 'none' },
});
