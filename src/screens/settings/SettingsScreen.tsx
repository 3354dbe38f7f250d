import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '../../components/BackButton';
import { RadioPills } from '../../components/RadioPills';
import { ScreenContainer } from '../../components/ScreenContainer';
import { Typography } from '../../components/Typography';
import { usePreferences } from '../../contexts/PreferencesContext';
import { useAppConfig } from '../../contexts/ServicesContext';
import { UNIT_PREFERENCES, type UnitPreference } from '../../utils/distance';
import { INSPECTION_DISCLAIMER } from '../../utils/labels';
import { DataSourcesSection } from './DataSourcesSection';
import { PrivacySection } from './PrivacySection';
import { SettingsSection } from './SettingsSection';

const BOTTOM_GAP = 16;

const UNIT_LABELS: Record<UnitPreference, string> = {
  auto: 'Auto',
  metric: 'Metric',
  imperial: 'Imperial',
};

const UNIT_DESCRIPTIONS: Record<UnitPreference, string> = {
  auto: 'Feet and miles in the US, meters and kilometers in the UK.',
  metric: 'Meters and kilometers everywhere.',
  imperial: 'Feet and miles everywhere.',
};

function UnitsSection() {
  const { preferences, updatePreferences } = usePreferences();
  return (
    <SettingsSection title="Distance units">
      <View className="-mt-1 gap-1">
        <RadioPills
          label="Distance units"
          options={UNIT_PREFERENCES}
          optionLabels={UNIT_LABELS}
          selectedOption={preferences.units}
          onSelect={units =>
            updatePreferences(current => ({ ...current, units }))
          }
        />
        <Typography variant="caption" color="textMuted">
          {UNIT_DESCRIPTIONS[preferences.units]}
        </Typography>
      </View>
    </SettingsSection>
  );
}

export function SettingsScreen() {
  const { version } = useAppConfig();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScreenContainer>
      <View className="flex-row items-center gap-3 border-b border-border px-5 pb-2 pt-1">
        <BackButton />
        <Typography role="heading" variant="subtitle" className="flex-1">
          Settings
        </Typography>
      </View>
      <ScrollView>
        <View
          className="gap-6 px-5 pt-4"
          style={{ paddingBottom: bottom + BOTTOM_GAP }}
        >
          <UnitsSection />
          <PrivacySection />
          <SettingsSection title="About the grades">
            <Typography variant="small">{INSPECTION_DISCLAIMER}</Typography>
            <Typography variant="small">
              Clean, mid and cooked are Placard's reading of the official grade.
              They are not a health authority's words, and no authority endorses
              Placard.
            </Typography>
          </SettingsSection>
          <DataSourcesSection />
          <Typography
            variant="footnote"
            color="textMuted"
            className="text-center"
          >
            Placard {version}
          </Typography>
        </View>
      </ScrollView>
    </ScreenContainer>
  );
}
