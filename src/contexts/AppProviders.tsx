import { PreferencesProvider } from './PreferencesContext';
import {
  ServicesProvider,
  type ServicesProviderProps,
} from './ServicesContext';
import { ToastProvider } from './ToastContext';

/** The providers shared by the app and its tests. */
export function AppProviders({
  children,
  ...servicesProps
}: ServicesProviderProps) {
  return (
    <ServicesProvider {...servicesProps}>
      <ToastProvider>
        <PreferencesProvider>{children}</PreferencesProvider>
      </ToastProvider>
    </ServicesProvider>
  );
}
