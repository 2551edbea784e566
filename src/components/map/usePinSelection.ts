import { useCallback, useState } from 'react';

import type { JobPin } from '../../lib/api/models';
import { formatCoordinates } from '../../lib/utils/coordinates';

interface PinSelection {
  selectedPin: JobPin | undefined;
  selectPin: (pin: JobPin) => void;
  clearSelection: () => void;
}

/** Holds the selection as a position, so that it survives a refetch of `pins`. */
export function usePinSelection(pins: JobPin[] | undefined): PinSelection {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedPin = pins?.find((pin) => formatCoordinates(pin) === selectedKey);
  // A pin that left the results must not reopen its card when it returns.
  if (selectedKey !== null && !selectedPin) setSelectedKey(null);

  const selectPin = useCallback((pin: JobPin) => setSelectedKey(formatCoordinates(pin)), []);
  return { selectedPin, selectPin, clearSelection: () => setSelectedKey(null) };
}
