import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import { VerdictChip } from '../../components/VerdictChip';
import type { Area } from '../../services/api/types';
import { CardLink } from './CardLink';
import type { GradeScaleProps } from './GradeScale';

const TITLE = 'How grades work here';

function ScaleLegend({ scale, stepIndex }: GradeScaleProps) {
  return (
    <Card className="gap-3.5">
      {scale.map((step, index) => (
        <View key={step.label} accessible className="gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Typography variant="name" className="shrink">
              {step.label}
              {index === stepIndex && (
                <Typography variant="captionStrong" color="primary">
                  {'  This place'}
                </Typography>
              )}
            </Typography>
            <VerdictChip verdict={step.verdict} />
          </View>
          <Typography variant="caption" color="textMuted">
            {step.description}
          </Typography>
        </View>
      ))}
    </Card>
  );
}

/** A link that opens a sheet on the authority's grades and Placard's verdict for each. */
export function GradingGuide({
  area,
  stepIndex,
}: Pick<GradeScaleProps, 'stepIndex'> & { area: Area }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <CardLink
        label={TITLE}
        icon={CircleQuestionMark}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={TITLE}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <ScrollView contentContainerClassName="gap-3 px-5 pb-4">
          <Typography variant="small" color="textMuted">
            Source: {area.authority}
          </Typography>
          <ScaleLegend scale={area.scale} stepIndex={stepIndex} />
          <Notice>
            The grade is official. Clean, mid and cooked are Placard's reading
            of it, not the authority's.
          </Notice>
          {area.explanation.map(paragraph => (
            <Typography key={paragraph} variant="small">
              {paragraph}
            </Typography>
          ))}
        </ScrollView>
      </BottomSheet>
    </>
  );
}
