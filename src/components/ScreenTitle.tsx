import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from './Typography';

/** The subtitle does not scroll, so larger text would leave no room for the content. */
const MAX_SUBTITLE_FONT_SCALE = 1.5;

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  /** A control at the end of the title row. */
  accessory?: ReactNode;
}

export function ScreenTitle({ title, subtitle, accessory }: ScreenTitleProps) {
  return (
    <View>
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
        <Typography role="heading" variant="display" className="shrink">
          {title}
        </Typography>
        {accessory}
      </View>
      {subtitle ? (
        <Typography
          color="textMuted"
          maxFontSizeMultiplier={MAX_SUBTITLE_FONT_SCALE}
          className="-mt-0.5"
        >
          {subtitle}
        </Typography>
      ) : null}
    </View>
  );
}
