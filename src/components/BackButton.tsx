import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import { IconButton } from './IconButton';

/** Pops the screen, or shows the tabs when it is the only route in the stack. */
export function BackButton() {
  const navigation = useNavigation();
  const goBack = () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.reset({ routes: [{ name: 'Tabs' }] });
  return <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />;
}
