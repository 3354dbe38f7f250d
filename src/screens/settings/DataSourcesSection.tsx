import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { SkeletonBlock, SkeletonGroup } from '../../components/Skeleton';
import { Typography } from '../../components/Typography';
import { useAreasQuery } from '../../hooks/useAreasQuery';
import { getErrorMessage } from '../../services/api/errors';
import type { Area } from '../../services/api/types';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { SettingsDivider, SettingsSection } from './SettingsSection';

const SKELETON_ROW_COUNT = 3;

function formatAttribution(area: Area): string {
  return joinParts([area.attribution, area.boundaryAttribution], ' ');
}

/** Groups the areas that share an attribution, so that it is shown once. */
function groupByAttribution(areas: readonly Area[]): [string, Area[]][] {
  return [...new Set(areas.map(formatAttribution))].map(attribution => [
    attribution,
    areas.filter(area => formatAttribution(area) === attribution),
  ]);
}

function AreaRefreshDate({ area }: { area: Area }) {
  return (
    <View accessible>
      <Typography variant="bodyStrong">{area.name}</Typography>
      <Typography variant="captionMedium">
        {area.lastRefreshedAt
          ? `Last refreshed ${formatDate(area.lastRefreshedAt, area.country)}`
          : 'Not refreshed yet'}
      </Typography>
    </View>
  );
}

function SourcesSkeleton() {
  return (
    <SkeletonGroup label="Loading data sources">
      <View className="gap-6">
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} className="gap-2">
            <SkeletonBlock className="h-3.5 w-2/5 rounded-full" />
            <SkeletonBlock className="h-2.5 w-3/5 rounded-full" />
            <SkeletonBlock className="h-2.5 w-full rounded-full" />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}

export function DataSourcesSection() {
  const { data: areas, error, isFetching, refetch } = useAreasQuery();

  function renderContent(): ReactNode {
    if (areas) {
      return groupByAttribution(areas).map(([attribution, group], index) => (
        <Fragment key={attribution}>
          {index > 0 && <SettingsDivider />}
          <View className="gap-1.5">
            {group.map(area => (
              <AreaRefreshDate key={area.id} area={area} />
            ))}
            <Typography variant="footnote" color="textMuted">
              {attribution}
            </Typography>
          </View>
        </Fragment>
      ));
    }
    return error && !isFetching ? (
      <Notice icon={CloudAlert} action={{ label: 'Retry', onPress: refetch }}>
        {getErrorMessage(error)} The list of sources didn't load.
      </Notice>
    ) : (
      <SourcesSkeleton />
    );
  }

  return (
    <SettingsSection title="Data sources">{renderContent()}</SettingsSection>
  );
}
