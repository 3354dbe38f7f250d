import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import type { Area } from '../../services/api/types';
import { GradeCard } from './GradeCard';
import { GradeScale } from './GradeScale';
import type { DisplayedPlace } from './gradeText';
import { GradingGuide } from './GradingGuide';

interface GradeSummaryProps {
  place: DisplayedPlace;
  /** Without it there is no scale. */
  area: Area | undefined;
}

/** The grade with the area's scale, and the notes that qualify it. */
export function GradeSummary({ place, area }: GradeSummaryProps) {
  const stepIndex = place.scaleStepIndex ?? null;
  const isClosed = place.status === 'closed_by_authority';
  return (
    <>
      <GradeCard place={place}>
        {area && (
          <View className="-mb-4 gap-2.5">
            <GradeScale scale={area.scale} stepIndex={stepIndex} />
            <GradingGuide area={area} stepIndex={stepIndex} />
          </View>
        )}
      </GradeCard>
      {place.notes?.map(note => (
        <Notice key={note} tone={isClosed ? 'cooked' : 'primary'}>
          {note}
        </Notice>
      ))}
    </>
  );
}
