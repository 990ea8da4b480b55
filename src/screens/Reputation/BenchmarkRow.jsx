import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { ListRow } from '../../components';
import { useCurrentLocation } from '../../session';
import { formatAverage } from '../../utils/text';
import { useStyles } from './styles';

function getTexts({ peerCount, peerAvg, percentile }, hasRating, isOwner) {
  if (peerCount === 0) {
    return isOwner
      ? { title: 'Compare with similar businesses', subtitle: 'Add a few to see where you stand' }
      : { title: 'No similar businesses yet', subtitle: 'An owner can add some to compare with' };
  }
  const average = formatAverage(peerAvg);
  if (percentile !== null) {
    return {
      title: `Ahead of ${percentile}% of similar businesses`,
      subtitle: `Their average is ${average} (dashed line)`,
    };
  }
  return {
    title: `Similar businesses average ${average}`,
    subtitle: hasRating
      ? 'Your rank needs three or more businesses'
      : 'Your rank appears once you have a rating',
  };
}

/** Compares `rating` with the similar businesses of `month`, and opens their list. */
export function BenchmarkRow({ rating, month }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isOwner } = useCurrentLocation();
  const canOpenList = isOwner || month.peerCount > 0;
  return (
    <ListRow
      icon="podium-outline"
      {...getTexts(month, rating !== null, isOwner)}
      onPress={canOpenList ? () => navigation.navigate('Peers') : undefined}
      style={styles.benchmarkRow}
    />
  );
}

BenchmarkRow.propTypes = { rating: PropTypes.number, month: PropTypes.object.isRequired };
