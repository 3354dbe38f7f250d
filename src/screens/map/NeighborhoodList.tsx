import Layers from 'lucide-react-native/icons/layers';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { RadioPills } from '../../components/RadioPills';
import { SearchField } from '../../components/SearchField';
import { RequestErrorView, StateView } from '../../components/StateView';
import { Typography } from '../../components/Typography';
import { useNeighborhoodsQuery } from '../../hooks/useNeighborhoodsQuery';
import type { Area, Neighborhood } from '../../services/api/types';
import {
  filterNeighborhoods,
  NEIGHBORHOOD_ORDERS,
  sortNeighborhoods,
  type NeighborhoodOrder,
} from './neighborhoodRanking';
import { NeighborhoodRow, NeighborhoodRowSkeletons } from './NeighborhoodRow';

const ORDER_LABELS: Record<NeighborhoodOrder, string> = {
  name: 'A to Z',
  cleanest: 'Cleanest first',
};

interface OrderPickerProps {
  order: NeighborhoodOrder;
  onChange(order: NeighborhoodOrder): void;
}

function OrderPicker({ order, onChange }: OrderPickerProps) {
  return (
    <View className="gap-1.5 px-5 pt-1">
      <RadioPills
        label="Sort by"
        options={NEIGHBORHOOD_ORDERS}
        optionLabels={ORDER_LABELS}
        selectedOption={order}
        onSelect={onChange}
      />
      {order === 'cleanest' && (
        <Typography variant="footnote" color="textMuted">
          Neighborhoods with fewer rated places rank lower.
        </Typography>
      )}
    </View>
  );
}

interface NeighborhoodListProps {
  area: Area;
  onSelect(neighborhood: Neighborhood): void;
  onChooseArea(): void;
}

export function NeighborhoodList({
  area,
  onSelect,
  onChooseArea,
}: NeighborhoodListProps) {
  const { data, error, refetch } = useNeighborhoodsQuery(area.id);
  const [text, setText] = useState('');
  const [order, setOrder] = useState<NeighborhoodOrder>('name');
  const sortedNeighborhoods = useMemo(
    () => sortNeighborhoods(data ?? [], order),
    [data, order],
  );
  const neighborhoods = useMemo(
    () => filterNeighborhoods(sortedNeighborhoods, text),
    [sortedNeighborhoods, text],
  );

  function renderEmptyState() {
    if (!data) {
      return error ? (
        <RequestErrorView error={error} onRetry={refetch} />
      ) : (
        <NeighborhoodRowSkeletons />
      );
    }
    if (data.length === 0) {
      return (
        <StateView
          icon={Layers}
          title="No neighborhoods yet"
          message={`You can still browse ${area.name} on the map.`}
          action={{ label: 'Choose another area', onPress: onChooseArea }}
        />
      );
    }
    return (
      <StateView
        icon={SearchX}
        title="No match"
        message={`No neighborhood in ${area.name} has that name.`}
        action={{ label: 'Clear filter', onPress: () => setText('') }}
      />
    );
  }

  return (
    <FlatList
      data={neighborhoods}
      keyExtractor={neighborhood => neighborhood.id}
      renderItem={({ item }) => (
        <NeighborhoodRow neighborhood={item} onPress={onSelect} />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The controls scroll with the list, since at large text they would leave it no room.
      ListHeaderComponent={
        <>
          <View className="px-5 pb-1">
            <SearchField
              label="Filter neighborhoods"
              value={text}
              onChangeText={setText}
            />
          </View>
          <OrderPicker order={order} onChange={setOrder} />
        </>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        neighborhoods.length > 0 ? (
          <Typography
            variant="footnote"
            color="textMuted"
            className="px-5 py-4"
          >
            {area.boundaryAttribution}
          </Typography>
        ) : undefined
      }
    />
  );
}
