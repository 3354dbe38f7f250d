import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps) {
  return (
    <View className="gap-2">
      <SectionHeading title={title} />
      <Card className="gap-3">{children}</Card>
    </View>
  );
}

export function SettingsDivider() {
  return <View className="h-px bg-border" />;
}
