import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getErrorMessage } from '../api/ApiError';
import { checkConnectivity, useIsOnline } from '../api/connectivity';
import { showSnackbar } from '../stores/snackbarStore';

/**
 * Returns the `refreshControl` element of a scroll view, or undefined without `refetch`.
 * Its spinner shows for a pull only, not for a background refetch.
 *
 * @param {() => Promise<{error?: Error} | void>} [refetch]
 */
export function useRefreshControl(refetch) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    const result = await (isOnline ? refetch() : checkConnectivity());
    setIsRefreshing(false);
    if (result?.error) {
      showSnackbar(getErrorMessage(result.error));
    }
  }

  return refetch ? (
    <RefreshControl
      // A refetch that loses the connection stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  ) : undefined;
}
