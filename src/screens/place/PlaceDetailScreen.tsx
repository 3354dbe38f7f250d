import { ScrollView, View } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { ScreenContainer } from '../../components/ScreenContainer';
import { PlaceRowSkeletons } from '../../components/Skeleton';
import { RequestErrorView } from '../../components/StateView';
import { Typography } from '../../components/Typography';
import { useAreasQuery } from '../../hooks/useAreasQuery';
import { usePlaceQuery } from '../../hooks/usePlaceQuery';
import type { RootScreenProps } from '../../navigation/types';
import { INSPECTION_DISCLAIMER } from '../../utils/labels';
import { GradeCard } from './GradeCard';
import { GradeScale } from './GradeScale';
import { PlaceHeader } from './PlaceHeader';

export function PlaceDetailScreen({ route }: RootScreenProps<'PlaceDetail'>) {
  const { data: place, error, refetch } = usePlaceQuery(route.params.placeId);
  const area = useAreasQuery().data?.find(({ id }) => id === place?.areaId);
  return (
    <ScreenContainer>
      <View className="px-5 pb-2">
        <BackButton />
      </View>
      <ScrollView contentContainerClassName="grow">
        {place && (
          <View className="gap-3 px-5">
            <PlaceHeader place={place} />
            <GradeCard place={place}>
              {area && (
                <GradeScale
                  scale={area.scale}
                  stepIndex={place.scaleStepIndex}
                />
              )}
            </GradeCard>
            <Typography variant="footnote" color="textMuted">
              {INSPECTION_DISCLAIMER}
            </Typography>
          </View>
        )}
        {!place && error && (
          <RequestErrorView error={error} onRetry={refetch} />
        )}
        {!place && !error && <PlaceRowSkeletons />}
      </ScrollView>
    </ScreenContainer>
  );
}
