import clsx from 'clsx';
import { View } from 'react-native';

import { Typography } from '../../components/Typography';
import type { Area } from '../../services/api/types';
import { useThemeColors } from '../../theme/colors';
import { VERDICT_STYLES } from '../../theme/verdictStyles';

export interface GradeScaleProps {
  scale: Area['scale'];
  /** Null for a grade that is not on the scale. */
  stepIndex: number | null;
}

export function GradeScale({ scale, stepIndex }: GradeScaleProps) {
  const colors = useThemeColors();
  const stepLabels = scale.map((step, index) =>
    index === stepIndex ? `${step.label} (this place)` : step.label,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${stepLabels.join(', ')}`}
      className="flex-row flex-wrap gap-x-1 gap-y-2"
    >
      {scale.map((step, index) => {
        const isCurrent = index === stepIndex;
        return (
          <View key={step.label} className="max-w-full grow gap-1">
            <View
              className={clsx('h-2 rounded-full', !isCurrent && 'opacity-25')}
              style={{
                backgroundColor: colors[VERDICT_STYLES[step.verdict].fill],
              }}
            />
            <Typography
              variant={isCurrent ? 'footnoteBold' : 'footnote'}
              color={isCurrent ? 'text' : 'textMuted'}
              className="text-center"
            >
              {step.label}
            </Typography>
          </View>
        );
      })}
    </View>
  );
}
