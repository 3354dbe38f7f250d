import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Contrast from 'lucide-react-native/icons/contrast';
import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { Verdict } from '../services/api/types';
import type { ColorToken } from './colors';

interface VerdictStyle {
  icon: LucideIcon;
  /** Text and icons. */
  foreground: ColorToken;
  /** The background behind `foreground`. */
  background: ColorToken;
  /** Borders, bars and pins. */
  fill: ColorToken;
}

export const VERDICT_STYLES: Record<Verdict, VerdictStyle> = {
  clean: {
    icon: Sparkles,
    foreground: 'clean',
    background: 'cleanMuted',
    fill: 'cleanFill',
  },
  mid: {
    icon: Contrast,
    foreground: 'mid',
    background: 'midMuted',
    fill: 'midFill',
  },
  cooked: {
    icon: Flame,
    foreground: 'cooked',
    background: 'cookedMuted',
    fill: 'cookedFill',
  },
  unrated: {
    icon: CircleDashed,
    foreground: 'unrated',
    background: 'unratedMuted',
    fill: 'unratedFill',
  },
};
