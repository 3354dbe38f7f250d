import { View } from 'react-native';

import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { Typography } from '../../components/Typography';
import type { ComponentScore } from '../../services/api/types';
import { useThemeColors } from '../../theme/colors';
import { VERDICT_STYLES } from '../../theme/verdictStyles';
import { formatCount } from '../../utils/text';

function ComponentScoreRow({ score }: { score: ComponentScore }) {
  const colors = useThemeColors();
  const { label, value, descriptor, verdict, level, levelCount } = score;
  const { foreground, fill } = VERDICT_STYLES[verdict];
  return (
    <View
      accessible
      aria-label={`${label}: ${descriptor}, ${formatCount(value, 'point')}`}
      className="gap-1"
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Typography variant="bodyStrong" className="shrink">
          {label}
        </Typography>
        <Typography variant="caption" color="textMuted" className="shrink">
          <Typography variant="captionStrong" color={foreground}>
            {descriptor}
          </Typography>
          {` · ${value}`}
        </Typography>
      </View>
      <View className="flex-row gap-[3px]">
        {Array.from({ length: levelCount }, (_, index) => (
          <View
            key={index}
            className="h-1.5 flex-1 rounded-full"
            style={{ backgroundColor: colors[index < level ? fill : 'border'] }}
          />
        ))}
      </View>
    </View>
  );
}

export function ComponentScores({ scores }: { scores: ComponentScore[] }) {
  return (
    <View className="mt-2 gap-2">
      <SectionHeading title="What was checked" note="Fewer points is better" />
      <Card className="gap-3 pb-5">
        {scores.map(score => (
          <ComponentScoreRow key={score.label} score={score} />
        ))}
      </Card>
    </View>
  );
}
