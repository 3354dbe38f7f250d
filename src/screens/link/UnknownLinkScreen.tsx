import Unlink from 'lucide-react-native/icons/unlink';
import { ScrollView, View } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { ScreenContainer } from '../../components/ScreenContainer';
import { StateView } from '../../components/StateView';
import { createSearchAction } from '../../navigation/searchAction';
import type { RootScreenProps } from '../../navigation/types';

export function UnknownLinkScreen({
  navigation,
}: RootScreenProps<'UnknownLink'>) {
  return (
    <ScreenContainer>
      <View className="px-5 pb-2 pt-1">
        <BackButton />
      </View>
      <ScrollView contentContainerClassName="grow pb-16">
        <StateView
          icon={Unlink}
          title="That link doesn't work"
          message="Part of it may be missing, but you can look the place up by name."
          action={createSearchAction(navigation)}
        />
      </ScrollView>
    </ScreenContainer>
  );
}
