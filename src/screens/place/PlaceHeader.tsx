import { View } from 'react-native';

import { Typography } from '../../components/Typography';
import type { PlaceSummary } from '../../services/api/types';
import { CATEGORY_LABELS } from '../../utils/labels';
import { preventPostcodeBreaks } from '../../utils/placeText';
import { joinParts } from '../../utils/text';

/** Longer names use a smaller title, which keeps the grade on the first screen. */
const MAX_LARGE_TITLE_LENGTH = 32;

export function PlaceHeader({ place }: { place: PlaceSummary }) {
  return (
    <View className="gap-1">
      <Typography
        role="heading"
        variant={
          place.name.length > MAX_LARGE_TITLE_LENGTH ? 'subtitle' : 'title'
        }
        selectable
      >
        {place.name}
      </Typography>
      <Typography variant="small" color="textMuted" selectable>
        {joinParts([
          CATEGORY_LABELS[place.category] ?? 'Food business',
          preventPostcodeBreaks(place.address) || place.areaName,
          !place.streetAddress && 'Street address not published',
        ])}
      </Typography>
    </View>
  );
}
