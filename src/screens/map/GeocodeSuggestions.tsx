import type { LucideIcon } from 'lucide-react-native';
import Layers from 'lucide-react-native/icons/layers';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import Signpost from 'lucide-react-native/icons/signpost';
import { Pressable, ScrollView, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SkeletonBlock, SkeletonGroup } from '../../components/Skeleton';
import { RequestErrorView, StateView } from '../../components/StateView';
import { Typography } from '../../components/Typography';
import { isApiError } from '../../services/api/errors';
import type { GeocodeResult } from '../../services/api/types';

const RESULT_KINDS: Record<
  GeocodeResult['kind'],
  { icon: LucideIcon; label: string }
> = {
  neighborhood: { icon: Layers, label: 'Neighborhood' },
  street: { icon: Signpost, label: 'Street' },
  address: { icon: MapPin, label: 'Address' },
  postcode: { icon: Mail, label: 'Postcode' },
};
const SKELETON_ROW_COUNT = 3;

interface GeocodeSuggestionsProps {
  /** Shown instead of results while the text cannot be searched for. */
  hint: string | null;
  results: readonly GeocodeResult[] | undefined;
  error: unknown;
  onRetry(): void;
  onSelectResult(result: GeocodeResult): void;
}

function SuggestionRow({
  result,
  onPress,
}: {
  result: GeocodeResult;
  onPress(): void;
}) {
  const { icon, label } = RESULT_KINDS[result.kind];
  return (
    <Pressable
      role="button"
      aria-label={`${result.name}, ${label}, ${result.description}`}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 px-3.5 py-2 active:bg-surface-muted"
    >
      <View className="h-9 w-9 items-center justify-center rounded-full bg-primary-muted">
        <Icon icon={icon} size={18} color="primary" />
      </View>
      <View className="flex-1">
        <Typography variant="name">{result.name}</Typography>
        <Typography variant="caption" color="textMuted">
          {result.description}
        </Typography>
      </View>
    </Pressable>
  );
}

function SuggestionContent({
  hint,
  results,
  error,
  onRetry,
  onSelectResult,
}: GeocodeSuggestionsProps) {
  if (hint) {
    return (
      <Typography variant="small" color="textMuted" className="px-4 py-2">
        {hint}
      </Typography>
    );
  }
  if (error && (!results?.length || isApiError(error, 'offline'))) {
    return <RequestErrorView error={error} onRetry={onRetry} />;
  }
  if (!results) {
    return (
      <SkeletonGroup label="Searching">
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View
            key={index}
            className="flex-row items-center gap-3 px-3.5 py-[9px]"
          >
            <SkeletonBlock className="h-9 w-9 rounded-full" />
            <SkeletonBlock className="h-3.5 w-1/2 rounded-full" />
          </View>
        ))}
      </SkeletonGroup>
    );
  }
  if (results.length === 0) {
    return (
      <StateView
        icon={SearchX}
        title="No match"
        message="Try a nearby street, a neighborhood or a postcode."
      />
    );
  }
  return results.map((result, index) => (
    <SuggestionRow
      key={index}
      result={result}
      onPress={() => onSelectResult(result)}
    />
  ));
}

export function GeocodeSuggestions(props: GeocodeSuggestionsProps) {
  return (
    <Card
      elevation="high"
      hasPadding={false}
      className="mx-5 mt-2 shrink border border-border"
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        className="my-2"
      >
        <SuggestionContent {...props} />
      </ScrollView>
    </Card>
  );
}
