import type { ReactElement } from 'react';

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
  return (
    <ScalePressable
      role={isExternal ? 'link' : 'button'}
      disabled={rowProps.isDisabled}
      onPress={() => onPress()}
    >
      <RowContent {...rowProps}>
        {value !== undefined && (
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
