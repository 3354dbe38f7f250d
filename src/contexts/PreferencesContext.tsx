import { createContext, useMemo, type ReactNode } from 'react';

import { useStoredValue } from '../hooks/useStoredValue';
import {
  PREFERENCES_STORE,
  type Preferences,
} from '../services/storage/preferences';
import { useRequiredContext } from './useRequiredContext';

interface PreferencesContextValue {
  preferences: Preferences;
  /** Resolves to false, after showing a toast, if the write fails. */
  updatePreferences(
    updater: (current: Preferences) => Preferences,
  ): Promise<boolean>;
}

const PreferencesContext = createContext<PreferencesContextValue | null>(null);

/** Renders `children` once the preferences are read, so no screen acts on a default that the user has changed. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const {
    value: preferences,
    status,
    update,
  } = useStoredValue(PREFERENCES_STORE);
  const value = useMemo(
    () => ({
      // An unreadable store may hold an analytics opt-out.
      preferences:
        status === 'error'
          ? { ...preferences, isAnalyticsEnabled: false }
          : preferences,
      updatePreferences: update,
    }),
    [preferences, status, update],
  );
  return status === 'loading' ? null : (
    <PreferencesContext value={value}>{children}</PreferencesContext>
  );
}

export function usePreferences(): PreferencesContextValue {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}
