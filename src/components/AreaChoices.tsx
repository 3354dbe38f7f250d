import type { ComponentProps } from 'react';

import { AreaList } from './AreaList';
import { SkeletonBlock, SkeletonGroup } from './Skeleton';
import { RequestErrorView } from './StateView';
import { useAreasQuery } from '../hooks/useAreasQuery';

const SKELETON_ROW_COUNT = 8;

/** `AreaList` with its loading and error states. It does not scroll. */
export function AreaChoices(
  props: Omit<ComponentProps<typeof AreaList>, 'areas'>,
) {
  const { data: areas, error, refetch } = useAreasQuery();
  if (areas) {
    return <AreaList areas={areas} {...props} />;
  }
  if (error) {
    return <RequestErrorView error={error} onRetry={refetch} />;
  }
  return (
    <SkeletonGroup label="Loading areas">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <SkeletonBlock
          key={index}
          className="mx-5 mt-8 h-4 w-1/2 rounded-full"
        />
      ))}
    </SkeletonGroup>
  );
}
