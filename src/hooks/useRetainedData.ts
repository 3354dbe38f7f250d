import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useShowToast } from '../contexts/ToastContext';
import { getErrorMessage, isApiError } from '../services/api/errors';

/**
 * Returns the query's data, or the previous data while another query key is loading or has failed, and shows a toast for that failure.
 * Being offline shows no toast, because screens have a state for it. A disabled query without data clears the previous data.
 */
export function useRetainedData<Data>({
  data,
  error,
  isEnabled,
}: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isEnabled'>):
  Data | undefined {
  const showToast = useShowToast();
  const [previousData, setPreviousData] = useState(data);
  const retainedData = data ?? (isEnabled ? previousData : undefined);
  if (retainedData !== previousData) {
    setPreviousData(retainedData);
  }

  const hasData = retainedData !== undefined;
  useEffect(() => {
    if (error && hasData && !isApiError(error, 'offline')) {
      showToast({
        message: `${getErrorMessage(error)} Showing earlier results.`,
      });
    }
  }, [error, hasData, showToast]);

  return retainedData;
}
