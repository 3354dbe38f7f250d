import clsx from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import type { Area, PlaceDetail } from '../../services/api/types';
import { CardLink } from './CardLink';
import { layOutChart } from './chartLayout';
import { HistoryChart } from './HistoryChart';
import { InspectionRow } from './InspectionRow';

const COLLAPSED_ROW_COUNT = 4;

interface InspectionHistoryProps {
  place: PlaceDetail;
  /** Without it there is no chart. */
  area: Area | undefined;
}

export function InspectionHistory({ place, area }: InspectionHistoryProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { inspections } = place;
  const chartLayout = area && layOutChart(inspections, area);
  // The toggle takes the space of a row, so it never hides only one.
  const isCollapsible = inspections.length > COLLAPSED_ROW_COUNT + 1;
  const visibleInspections =
    isCollapsible && !isExpanded
      ? inspections.slice(0, COLLAPSED_ROW_COUNT)
      : inspections;
  const directionNote =
    area?.scoreChart?.isHigherBetter === false
      ? 'Fewer points is better'
      : chartLayout && 'Higher is better';

  return (
    <View className="mt-2 gap-2">
      <SectionHeading
        title="Inspection history"
        note={directionNote ?? undefined}
      />
      <Card hasPadding={false} className="px-4">
        {chartLayout && (
          <HistoryChart layout={chartLayout} country={place.country} />
        )}
        {visibleInspections.map((inspection, index) => (
          <View
            key={inspection.id}
            testID="inspection"
            className={clsx(
              (chartLayout || index > 0) && 'border-t border-border',
            )}
          >
            <InspectionRow
              inspection={inspection}
              place={place}
              isInitiallyExpanded={index === 0}
            />
          </View>
        ))}
        {isCollapsible && (
          <CardLink
            label={
              isExpanded
                ? 'Show fewer'
                : `Show all ${inspections.length} inspections`
            }
            icon={isExpanded ? ChevronUp : ChevronDown}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Card>
    </View>
  );
}
