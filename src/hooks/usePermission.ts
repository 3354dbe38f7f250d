import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { usePreferences } from '../contexts/PreferencesContext';
import { useDeviceServices } from '../contexts/ServicesContext';
import { queryKeys } from '../services/api/queryKeys';
import type {
  PermissionName,
  PermissionResult,
} from '../services/device/types';

export type PermissionStatus =
  'checking' | 'undetermined' | 'denied' | 'granted' | 'unavailable';

interface Permission {
  status: PermissionStatus;
  /** False for a grant of approximate location. */
  isPrecise: boolean;
  /** Shows the system prompt, and resolves to true on a grant. Call it only in response to a tap. */
  request(): Promise<boolean>;
  openSettings(): Promise<void>;
}

function getPermissionStatus(
  result: PermissionResult,
  wasRefused: boolean,
): PermissionStatus {
  switch (result) {
    case 'requestable':
      // Android's check reports a blocked permission as requestable.
      return wasRefused ? 'denied' : 'undetermined';
    case 'blocked':
      return 'denied';
    case 'approximate':
      return 'granted';
    default:
      return result;
  }
}

/** Returns the permission's state, shared by all screens and rechecked on return to the foreground. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useDeviceServices();
  const { preferences, updatePreferences } = usePreferences();
  const queryClient = useQueryClient();
  const { data, isError } = useQuery({
    queryKey: queryKeys.permission(name),
    queryFn: () => permissions.check(name),
    staleTime: 0,
  });

  const request = useCallback(async () => {
    const result = await permissions
      .request(name)
      .catch((): PermissionResult => 'unavailable');
    const isGranted = getPermissionStatus(result, true) === 'granted';
    // The prompt itself causes a foreground transition, whose check may predate the answer.
    await queryClient.cancelQueries({ queryKey: queryKeys.permission(name) });
    queryClient.setQueryData(queryKeys.permission(name), result);
    await updatePreferences(current => ({
      ...current,
      permissionsAsked: { ...current.permissionsAsked, [name]: !isGranted },
    }));
    return isGranted;
  }, [name, permissions, queryClient, updatePreferences]);

  const result = data ?? (isError ? 'unavailable' : undefined);
  return {
    status: result
      ? getPermissionStatus(result, preferences.permissionsAsked[name])
      : 'checking',
    isPrecise: result === 'granted',
    request,
    openSettings: permissions.openSettings,
  };
}
