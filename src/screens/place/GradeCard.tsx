import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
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

/** The chip's height at about 140% text size, above which words no longer fit beside the badge. */
const MAX_INLINE_CHIP_HEIGHT = 40;

interface GradeCardProps {
  place: DisplayedPlace;
  /** Rendered below the grade. */
  children?: ReactNode;
}

export function GradeCard({ place, children }: GradeCardProps) {
  const [isStacked, setIsStacked] = useState(false);
  const { headline, details } = getGradeText(place);
  const dateText = getInspectionDateText(place);
  const isOld =
    place.inspectionDate !== null && isOldInspection(place.inspectionDate);
  return (
    <Card testID="grade-card" className="gap-3.5">
      <View className={clsx('gap-4', !isStacked && 'flex-row items-center')}>
        <GradeBadge badge={place.badge} verdict={place.verdict} size="detail" />
        <View className="shrink grow">
          <View
            onLayout={({ nativeEvent }) =>
              setIsStacked(nativeEvent.layout.height > MAX_INLINE_CHIP_HEIGHT)
            }
          >
            <VerdictChip verdict={place.verdict} size="large" />
          </View>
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
