import PropTypes from 'prop-types';
import { useState } from 'react';
import { RefreshControl as NativeRefreshControl } from 'react-native';

import { useTheme } from '../../../theme';
import { useIsOnline } from '../../../utils/useIsOnline';

/** Pull to refresh. It spins until the promise of `onRefresh` settles, never for a background refetch. */
export function RefreshControl({ onRefresh, ...scrollViewProps }) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <NativeRefreshControl
      {...scrollViewProps}
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}

RefreshControl.propTypes = { onRefresh: PropTypes.func.isRequired };
