import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { View } from 'react-native';

import { useIsOnline } from '../../../utils/useIsOnline';
import { CardSkeleton } from '../CardSkeleton/CardSkeleton';
import { EmptyState } from '../EmptyState/EmptyState';
import { useStyles } from './styles';

/**
 * Renders `children(query.data)`, or the state that explains the missing data: loading, offline,
 * error, or `gone` ({title, message}) after a 404. Cached data outlives any other failed refetch.
 */
export function QueryContent({ query, skeleton = <CardSkeleton cardCount={2} />, gone, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (gone && query.error?.isGone) {
    const action = { label: 'Go back', onPress: () => navigation.popToTop() };
    return <EmptyState icon="eye-off-outline" {...gone} action={action} />;
  }
  if (query.data !== undefined) {
    return children?.(query.data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="Not saved on this phone yet"
        message="This will load once you’re back online."
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="This didn’t load"
        message={query.error.message}
        action={{ label: 'Try again', onPress: () => query.refetch() }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

QueryContent.propTypes = {
  query: PropTypes.object.isRequired,
  skeleton: PropTypes.node,
  gone: PropTypes.shape({ title: PropTypes.string, message: PropTypes.string }),
  children: PropTypes.func,
};
