import type { ReactElement } from 'react';

import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { ScalePressable } from './ScalePressable';

interface LinkRowProps extends RowContentProps {
  value?: string;
  /** Marks a row that leaves the app. */
  isExternal?: boolean;
  onPress: () => void;
}

export function LinkRow({
  value,
  isExternal = false,
  onPress,
  ...rowProps
}: LinkRowProps): ReactElement {
  // Beside the label, a value in large text would leave it no width.
  const isValueStacked = useIsNarrowLayout() && rowProps.description === undefined;

  return (
    <ScalePressable
      role={isExternal ? 'link' : 'button'}
      disabled={rowProps.isDisabled}
      onPress={() => onPress()}
    >
      <RowContent {...rowProps} description={isValueStacked ? value : rowProps.description}>
        {value !== undefined && !isValueStacked && (
          <AppText variant="small" color="textMuted">
            {value}
          </AppText>
        )}
        {!rowProps.isDestructive && (
          <Icon
            name={isExternal ? 'open-outline' : 'chevron-forward'}
            size={18}
            color="textMuted"
          />
        )}
      </RowContent>
    </ScalePressable>
  );
}
