import { View } from 'react-native';

import { Typography } from '../../components/Typography';
import type { Area } from '../../services/api/types';
import { formatDate } from '../../utils/dates';
import { INSPECTION_DISCLAIMER } from '../../utils/labels';
import { joinParts } from '../../utils/text';

export function PlaceFootnotes({ area }: { area: Area | undefined }) {
  return (
    <View className="gap-2">
      <Typography variant="footnote" color="textMuted">
        {INSPECTION_DISCLAIMER} The verdict is Placard's reading of the official
        grade.
      </Typography>
      {area && (
        <Typography variant="footnote" color="textMuted">
          {joinParts(
            [
              area.attribution,
              area.lastRefreshedAt &&
                `Last refreshed ${formatDate(area.lastRefreshedAt, area.country)}.`,
            ],
            ' ',
          )}
        </Typography>
      )}
    </View>
  );
}
