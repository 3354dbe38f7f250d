import { Text, View } from 'react-native';

import type { Badge, Verdict } from '../services/api/types';
import { useThemeColors } from '../theme/colors';
import fontFamilies from '../theme/fontFamilies.json';
import { VERDICT_STYLES } from '../theme/verdictStyles';
import { joinParts } from '../utils/text';

export const GRADE_BADGE_FRAMES = {
  // Widens for a word, which would need a font size below 12 to fit.
  label: {
    minWidth: 34,
    paddingHorizontal: 3,
    height: 39,
    borderRadius: 9,
    borderWidth: 2,
  },
  row: { width: 52, height: 59, borderRadius: 12, borderWidth: 2 },
  detail: { width: 76, height: 86, borderRadius: 18, borderWidth: 3.5 },
} as const;

type GradeBadgeSize = keyof typeof GRADE_BADGE_FRAMES;

/** Font sizes for a text of 1, 2, 3, 4 and more characters. */
const FONT_SIZES: Record<GradeBadgeSize, readonly number[]> = {
  label: [20, 18, 14, 12, 12],
  row: [30, 26, 21, 15, 12],
  detail: [46, 38, 31, 24, 17],
};
const CAPTION_FONT_SIZES = { row: 12, detail: 13 };

interface GradeBadgeProps {
  badge: Badge;
  /** Sets the color only. */
  verdict: Verdict;
  /** `label` is for Scan labels, and omits the caption. */
  size?: GradeBadgeSize;
}

/** The source's grade. Its text ignores the OS font scale, because the frame has a fixed size. */
export function GradeBadge({ badge, verdict, size = 'row' }: GradeBadgeProps) {
  const colors = useThemeColors();
  const { foreground, fill } = VERDICT_STYLES[verdict];
  const color = colors[foreground];
  const fontSize = FONT_SIZES[size][Math.min(badge.text.length, 5) - 1] ?? 0;
  return (
    <View
      // The other sizes are inside a labeled button, where TalkBack would focus the badge separately.
      accessible={size === 'detail'}
      role="img"
      aria-label={joinParts(['Grade', badge.text, badge.caption], ' ')}
      className="items-center justify-center bg-surface"
      style={[GRADE_BADGE_FRAMES[size], { borderColor: colors[fill] }]}
    >
      <Text
        allowFontScaling={false}
        adjustsFontSizeToFit={badge.text.length > 3}
        numberOfLines={1}
        style={{
          color,
          fontFamily: fontFamilies['serif-extrabold'],
          fontSize,
          lineHeight: Math.ceil(fontSize * 1.1),
        }}
      >
        {badge.text}
      </Text>
      {badge.caption && size !== 'label' ? (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          className="-mt-0.5"
          style={{
            color,
            fontFamily: fontFamilies['sans-semibold'],
            fontSize: CAPTION_FONT_SIZES[size],
          }}
        >
          {badge.caption}
        </Text>
      ) : null}
    </View>
  );
}
