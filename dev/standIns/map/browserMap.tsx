import {
  useImperativeHandle,
  useRef,
  useState,
  type PointerEvent,
  type ReactElement,
  type WheelEvent,
} from 'react';
import { StyleSheet, Text, View, type LayoutChangeEvent } from 'react-native';

import type { MapService } from '../../../src/lib/services/map';
import type { MapViewProps } from '../../../src/lib/services/mapView';
import { Backdrop, BrowserCircle, BrowserMarker, CameraContext } from './layers';
import {
  fitCamera,
  getVisibleRegion,
  projectCoordinates,
  type Camera,
  type Size,
} from './projection';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 400;

function BrowserMapView({
  ref,
  initialRegion,
  colorScheme,
  isInteractive,
  padding = { top: 0, bottom: 0 },
  onLoad,
  onRegionChange,
  onPress,
  children,
}: MapViewProps): ReactElement {
  const [layoutSize, setLayoutSize] = useState<Size>({ width: 0, height: 0 });
  const paddingHeight = padding.top + padding.bottom;
  const size = { width: layoutSize.width, height: layoutSize.height - paddingHeight };
  // The region that the first layout fits.
  const [openingRegion, setOpeningRegion] = useState(initialRegion);
  const [movedCamera, setMovedCamera] = useState<Camera | null>(null);
  // react-native-web loads an image again whenever its onLoad callback changes.
  const [handleImageLoad] = useState(() => onLoad);
  const isDraggingRef = useRef(false);
  const camera = movedCamera ?? fitCamera(openingRegion, size);

  function commitCamera(nextCamera: Camera): void {
    setMovedCamera(nextCamera);
    onRegionChange?.(getVisibleRegion(nextCamera, size));
  }

  useImperativeHandle(ref, () => ({
    moveToRegion(region) {
      if (movedCamera) commitCamera(fitCamera(region, size));
      else setOpeningRegion(region);
    },
    moveToPoint: (point) => commitCamera({ ...camera, ...projectCoordinates(point) }),
  }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another one has no size in a browser.
    if (layout.width === 0) return;
    const nextSize = { width: layout.width, height: layout.height - paddingHeight };
    const nextCamera = movedCamera ?? fitCamera(openingRegion, nextSize);
    setLayoutSize(layout);
    setMovedCamera(nextCamera);
    onRegionChange?.(getVisibleRegion(nextCamera, nextSize));
  }

  function handlePointerMove({ buttons, movementX, movementY }: PointerEvent): void {
    if (buttons === 0) return;
    isDraggingRef.current = true;
    const { x, y, worldSizePx } = camera;
    setMovedCamera({ x: x - movementX / worldSizePx, y: y - movementY / worldSizePx, worldSizePx });
  }

  function handleWheel({ deltaY }: WheelEvent): void {
    const scale = 2 ** (-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL);
    commitCamera({ ...camera, worldSizePx: camera.worldSizePx * scale });
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <div
        style={{
          flex: 1,
          userSelect: 'none',
          touchAction: 'none',
          pointerEvents: isInteractive ? 'auto' : 'none',
        }}
        onPointerDown={() => (isDraggingRef.current = false)}
        onPointerMove={handlePointerMove}
        onPointerUp={() => isDraggingRef.current && commitCamera(camera)}
        // A drag ends with a click event, which must not reach a marker or onPress.
        onClickCapture={(event) => isDraggingRef.current && event.stopPropagation()}
        onClick={onPress}
        onWheel={handleWheel}
      >
        <div style={{ position: 'absolute', left: '50%', top: padding.top + size.height / 2 }}>
          <CameraContext value={camera}>
            {size.width > 0 && (
              <Backdrop isDark={colorScheme === 'dark'} onLoad={handleImageLoad} />
            )}
            {children}
          </CameraContext>
        </div>
      </div>
      <Text style={[styles.attribution, { bottom: padding.bottom + 4 }]}>
        © OpenStreetMap contributors
      </Text>
    </View>
  );
}

/** react-native-maps has no browser build, so the preview positions markers over an image. */
export function createBrowserMapService(): MapService {
  return {
    isConfigured: true,
    MapView: BrowserMapView,
    Marker: BrowserMarker,
    Circle: BrowserCircle,
  };
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden' },
  attribution: { position: 'absolute', left: 16, zIndex: 2, fontSize: 9, color: '#737F89' },
});
