import PropTypes from 'prop-types';
import { View } from 'react-native';

import { Card, Stars, StatusPill, Text } from '../../components';
import { formatCount } from '../../utils/text';
import { formatAverage, formatMonth } from './figures';
import { useStyles } from './styles';

function getTrend(difference) {
  const amount = formatAverage(Math.abs(difference));
  if (difference > 0) {
    return { label: `+${amount}`, spoken: `up ${amount}`, tone: 'success', icon: 'trending-up' };
  }
  if (difference < 0) {
    return { label: `−${amount}`, spoken: `down ${amount}`, tone: 'error', icon: 'trending-down' };
  }
  return { label: 'Steady', spoken: 'steady', tone: 'neutral', icon: 'remove' };
}

function RatingChange({ fromMonth, toMonth, difference, firstChartMonth }) {
  const styles = useStyles();
  const { spoken, ...pill } = getTrend(difference);
  const template = fromMonth >= firstChartMonth ? 'MMM' : 'MMM YYYY';
  return (
    <View
      accessible
      aria-label={`Monthly average ${spoken} from ${formatMonth(fromMonth)} to ${formatMonth(toMonth)}`}
      style={styles.change}
    >
      <StatusPill {...pill} />
      <Text variant="caption">
        {`${formatMonth(toMonth, template)} vs ${formatMonth(fromMonth, template)}`}
      </Text>
    </View>
  );
}

RatingChange.propTypes = {
  fromMonth: PropTypes.string.isRequired,
  toMonth: PropTypes.string.isRequired,
  difference: PropTypes.number.isRequired,
  firstChartMonth: PropTypes.string.isRequired,
};

export function RatingCard({ rating, reviewCount, change, months }) {
  const styles = useStyles();
  return (
    <Card style={styles.ratingRow}>
      <Text variant="display" aria-hidden>
        {formatAverage(rating)}
      </Text>
      <View style={styles.ratingDetails}>
        <View style={styles.ratingTotals}>
          <Stars rating={rating} size={18} />
          <Text variant="caption">{formatCount(reviewCount, 'Google review')}</Text>
        </View>
        {change && <RatingChange {...change} firstChartMonth={months[0].month} />}
      </View>
    </Card>
  );
}

RatingCard.propTypes = {
  rating: PropTypes.number.isRequired,
  reviewCount: PropTypes.number.isRequired,
  change: PropTypes.object,
  months: PropTypes.array.isRequired,
};
