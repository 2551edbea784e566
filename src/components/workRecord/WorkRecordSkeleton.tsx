import type { ReactElement } from 'react';

import { radii } from '../../constants/theme';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonList } from '../ui/SkeletonList';

export function WorkRecordSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width={120} height={22} />
      <Skeleton height={82} radius={radii.card} />
      <SkeletonList count={3} />
    </>
  );
}
