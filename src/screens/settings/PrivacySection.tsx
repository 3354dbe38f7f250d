import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserX from 'lucide-react-native/icons/user-x';
import { Switch, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { usePreferences } from '../../contexts/PreferencesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useRecentSearches } from '../../hooks/useRecentSearches';
import { useThemeColors } from '../../theme/colors';
import { SettingsDivider, SettingsSection } from './SettingsSection';

const ANALYTICS_LABEL = 'Share anonymous usage';

const PRIVACY_FACTS: readonly { icon: LucideIcon; text: string }[] = [
  { icon: UserX, text: 'No account and no ads.' },
  {
    icon: Bookmark,
    text: 'Saved places and recent searches are stored only on this phone, and are left out of backups.',
  },
  { icon: Camera, text: 'Camera images never leave your phone.' },
  {
    icon: MapPin,
    text: "Your location is sent only to find places around you. Placard's server keeps no record of it or of your searches.",
  },
];

function AnalyticsSwitch() {
  const { preferences, updatePreferences } = usePreferences();
  const colors = useThemeColors();
  return (
    <View className="gap-1">
      <View className="min-h-11 flex-row items-center gap-3">
        <Typography variant="bodyStrong" className="flex-1">
          {ANALYTICS_LABEL}
        </Typography>
        <Switch
          // Switch does not map `aria-label` to its native label.
          accessibilityLabel={ANALYTICS_LABEL}
          value={preferences.isAnalyticsEnabled}
          onValueChange={isAnalyticsEnabled => {
            void updatePreferences(current => ({
              ...current,
              isAnalyticsEnabled,
            }));
          }}
          trackColor={{ false: colors.unratedFill, true: colors.primary }}
          ios_backgroundColor={colors.unratedFill}
          thumbColor={colors.onFill}
          // On iOS the default is `flex-start`, which overrides the row's alignment.
          className="self-center"
        />
      </View>
      <Typography variant="caption" color="textMuted">
        Counts which features are used, under a random ID. It never includes a
        place, a search or your location.
      </Typography>
    </View>
  );
}

function ClearSearchesButton() {
  const { recentSearches, clearRecentSearches } = useRecentSearches();
  const showToast = useShowToast();

  async function clearSearches(): Promise<void> {
    if (await clearRecentSearches()) {
      showToast({ message: 'Recent searches cleared' });
    }
  }

  return (
    <ActionButton
      label="Clear recent searches"
      variant="destructive"
      isDisabled={recentSearches.length === 0}
      onPress={clearSearches}
    />
  );
}

export function PrivacySection() {
  return (
    <SettingsSection title="Privacy">
      {PRIVACY_FACTS.map(({ icon, text }) => (
        <View key={text} className="flex-row gap-3">
          <Icon icon={icon} color="primary" />
          <Typography variant="small" className="flex-1">
            {text}
          </Typography>
        </View>
      ))}
      <SettingsDivider />
      <AnalyticsSwitch />
      <SettingsDivider />
      <ClearSearchesButton />
    </SettingsSection>
  );
}
