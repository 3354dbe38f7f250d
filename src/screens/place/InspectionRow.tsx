import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import type {
  Inspection,
  PlaceDetail,
  Violation,
} from '../../services/api/types';
import { VERDICT_STYLES } from '../../theme/verdictStyles';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import {
  describeInspection,
  getOutcomeText,
  getViolationHeading,
  getViolationSummary,
} from './inspectionText';

interface InspectionRowProps {
  inspection: Inspection;
  place: Pick<PlaceDetail, 'country' | 'hasViolations'>;
  isInitiallyExpanded: boolean;
}

function ViolationList({ violations }: { violations: Violation[] }) {
  return (
    <View className="gap-3 pb-4">
      {violations.map((violation, index) => (
        <View key={index} accessible className="gap-0.5">
          <Typography
            variant="footnoteBold"
            color={violation.critical ? 'cooked' : 'textMuted'}
          >
            {getViolationHeading(violation)}
          </Typography>
          <Typography variant="small">{violation.description}</Typography>
        </View>
      ))}
    </View>
  );
}

function InspectionGrade({ badge, verdict }: Inspection) {
  if (badge === null) {
    return null;
  }
  const color = VERDICT_STYLES[verdict].foreground;
  return (
    <View className="items-center">
      <Typography variant="heading" color={color} maxFontSizeMultiplier={1.3}>
        {badge.text}
      </Typography>
      {badge.caption ? (
        <Typography
          variant="footnoteStrong"
          color={color}
          maxFontSizeMultiplier={1.3}
          className="-mt-1"
        >
          {badge.caption}
        </Typography>
      ) : null}
    </View>
  );
}

export function InspectionRow({
  inspection,
  place,
  isInitiallyExpanded,
}: InspectionRowProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const violations = inspection.violations ?? [];
  const isExpandable = violations.length > 0;
  const outcome = getOutcomeText(inspection);
  const violationSummary = getViolationSummary(inspection, place.hasViolations);
  const isScoreInBadge = inspection.badge !== null && inspection.grade === null;
  const scoreLabel = isScoreInBadge ? null : inspection.scoreLabel;
  const summary = joinParts(
    [
      joinParts([inspection.type, outcome]),
      joinParts([scoreLabel, violationSummary]),
    ],
    scoreLabel || outcome ? '\n' : ' · ',
  );
  const accessibilityLabel = joinParts(
    [
      describeInspection(inspection, place.country),
      inspection.type,
      inspection.result,
      violationSummary,
    ],
    ', ',
  );

  const className = 'min-h-11 flex-row items-center gap-2 py-3';
  const content = (
    <>
      <View className="flex-1">
        <Typography variant="bodyStrong">
          {formatDate(inspection.date, place.country)}
        </Typography>
        {summary ? (
          <Typography variant="caption" color="textMuted">
            {summary}
          </Typography>
        ) : null}
      </View>
      <InspectionGrade {...inspection} />
      {place.hasViolations && (
        <View className="w-[18px]">
          {isExpandable && (
            <Icon
              icon={isExpanded ? ChevronUp : ChevronDown}
              size={18}
              color="textMuted"
            />
          )}
        </View>
      )}
    </>
  );

  if (!isExpandable) {
    return (
      <View accessible aria-label={accessibilityLabel} className={className}>
        {content}
      </View>
    );
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className={`${className} active:opacity-70`}
      >
        {content}
      </Pressable>
      {isExpanded && <ViolationList violations={violations} />}
    </>
  );
}
