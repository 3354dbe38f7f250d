import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { GradeBadge } from '../../components/GradeBadge';
import { OLD_INSPECTION_LABEL } from '../../components/PlaceRow';
import { Typography } from '../../components/Typography';
import { VerdictChip } from '../../components/VerdictChip';
import { isOldInspection } from '../../utils/dates';
import {
  getGradeText,
  getInspectionDateText,
  type DisplayedPlace,
} from './gradeText';

interface GradeCardProps {
  place: DisplayedPlace;
  /** Rendered below the grade. */
  children?: ReactNode;
}

export function GradeCard({ place, children }: GradeCardProps) {
  const { headline, details } = getGradeText(place);
  const dateText = getInspectionDateText(place);
  const isOld =
    place.inspectionDate !== null && isOldInspection(place.inspectionDate);
  return (
    <Card testID="grade-card" className="gap-3.5">
      <View className="flex-row items-center gap-4">
        <GradeBadge badge={place.badge} verdict={place.verdict} size="detail" />
        <View className="flex-1">
          <VerdictChip verdict={place.verdict} size="large" />
          <Typography variant="name" className="mt-2">
            {headline}
          </Typography>
          {details ? (
            <Typography variant="caption">{details}</Typography>
          ) : null}
          {dateText && (
            <Typography variant="caption" color="textMuted">
              {dateText}
            </Typography>
          )}
          {isOld && (
            <View className="mt-1.5 self-start rounded-md bg-surface-muted px-2 py-0.5">
              <Typography variant="footnoteBold" color="textMuted">
                {OLD_INSPECTION_LABEL}
              </Typography>
            </View>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}
