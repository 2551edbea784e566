import type { ReactElement } from 'react';

import { radii } from '../../constants/theme';
import { Skeleton } from '../ui/Skeleton';

export function JobDetailSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width={88} height={24} radius={radii.pill} />
      <Skeleton width="80%" height={34} />
      <Skeleton height={66} radius={radii.card} />
      <Skeleton width="60%" height={40} />
      <Skeleton width="50%" height={40} />
      <Skeleton height={16} />
      <Skeleton width="70%" height={16} />
      <Skeleton height={74} radius={radii.card} />
      <Skeleton height={176} radius={radii.card} />
    </>
  );
}
