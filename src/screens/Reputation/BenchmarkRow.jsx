import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { ListRow } from '../../components';
import { useCurrentLocation } from '../../session';
import { formatAverage } from '../../utils/text';
import { useStyles } from './styles';

/** Ties count half, so these two percentiles mean that no business has an equal rating. */
const TITLES_BY_PERCENTILE = {
  0: 'Behind all similar businesses',
  100: 'Ahead of all similar businesses',
};

function getTexts({ rating, months }, isOwner) {
  const { peerCount, peerAvg, percentile } = months.at(-1);
  if (peerCount === 0) {
    return isOwner
      ? { title: 'Compare with similar businesses', subtitle: 'Add a few to see where you stand' }
      : { title: 'No similar businesses yet', subtitle: 'An owner can add some to compare with' };
  }
  const average = formatAverage(peerAvg);
  if (rating === null) {
    return {
      title: `Similar businesses average ${average}`,
      subtitle: 'Your rank appears once you have a rating',
    };
  }
  const hasChart = months.some(({ reviewCount }) => reviewCount > 0);
  const averageText = hasChart ? `${average} (dashed\u00A0line)` : average;
  if (percentile === null) {
    return {
      title: `Similar businesses average ${averageText}`,
      subtitle: 'Your rank needs three or more businesses',
    };
  }
  return {
    title: TITLES_BY_PERCENTILE[percentile] ?? `Ahead of ${percentile}% of similar businesses`,
    subtitle: `Their average is ${averageText}`,
  };
}

/** Compares Google's rating with the current month's similar businesses, and opens their list. */
export function BenchmarkRow({ stats }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isOwner } = useCurrentLocation();
  const canOpenList = isOwner || stats.months.at(-1).peerCount > 0;
  return (
    <ListRow
      icon="podium-outline"
      {...getTexts(stats, isOwner)}
      onPress={canOpenList ? () => navigation.navigate('Peers') : undefined}
      style={styles.benchmarkRow}
    />
  );
}

BenchmarkRow.propTypes = { stats: PropTypes.object.isRequired };
