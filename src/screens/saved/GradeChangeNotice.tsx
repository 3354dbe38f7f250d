import type { LucideIcon } from 'lucide-react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import type { Action } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import type { SavedPlace } from '../../services/storage/savedPlaceSchema';
import {
  describeGradeChange,
  getChangeDirection,
  type ChangeDirection,
} from './gradeChange';

const DIRECTION_ICONS: Record<ChangeDirection, LucideIcon> = {
  better: TrendingUp,
  worse: TrendingDown,
  neutral: RefreshCw,
};

interface GradeChangeNoticeProps {
  savedPlace: SavedPlace;
  action?: Action;
}

/** Renders nothing unless `savedPlace` has an unseen grade change. */
export function GradeChangeNotice({
  savedPlace: { previousGrade, snapshot },
  action,
}: GradeChangeNoticeProps) {
  if (!previousGrade) {
    return null;
  }
  return (
    <Notice
      tone={snapshot.verdict}
      icon={DIRECTION_ICONS[getChangeDirection(previousGrade, snapshot)]}
      action={action}
    >
      <Typography variant="captionBold" color={snapshot.verdict}>
        {snapshot.name}
      </Typography>{' '}
      {describeGradeChange(previousGrade, snapshot)} since you saved it.
    </Notice>
  );
}
