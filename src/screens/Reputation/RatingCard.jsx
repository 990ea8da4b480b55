import PropTypes from 'prop-types';
import { useWindowDimensions, View } from 'react-native';

import { Card, Stars, StatusPill, Text } from '../../components';
import { formatAverage, formatCount } from '../../utils/text';
import { formatMonth } from './figures';
import { RATING_DETAILS_MIN_WIDTH, useStyles } from './styles';

const MIN_WIDTH_FOR_THREE_COLUMNS = 384;

function getTrend(difference) {
  const amount = formatAverage(Math.abs(difference));
  if (difference > 0) {
    return {
      label: `+${amount}`,
      spokenTrend: `up ${amount}`,
      tone: 'success',
      icon: 'trending-up',
    };
  }
  if (difference < 0) {
    return {
      label: `−${amount}`,
      spokenTrend: `down ${amount}`,
      tone: 'error',
      icon: 'trending-down',
    };
  }
  return { label: 'Steady', spokenTrend: 'steady', tone: 'neutral', icon: 'remove' };
}

function RatingChange({ fromMonth, toMonth, difference, firstChartMonth, isInline }) {
  const styles = useStyles();
  const { spokenTrend, ...pillProps } = getTrend(difference);
  const template = fromMonth >= firstChartMonth ? 'MMM' : 'MMM YYYY';
  return (
    <View
      accessible
      aria-label={`Monthly average ${spokenTrend} from ${formatMonth(fromMonth)} to ${formatMonth(toMonth)}`}
      style={isInline ? styles.inlineChange : styles.change}
    >
      <StatusPill {...pillProps} />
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
  isInline: PropTypes.bool.isRequired,
};

export function RatingCard({ rating, reviewCount, change, months }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_THREE_COLUMNS;
  return (
    <Card style={styles.ratingRow}>
      <Text variant="display" aria-hidden>
        {formatAverage(rating)}
      </Text>
      <View style={[styles.ratingDetails, { flexBasis: RATING_DETAILS_MIN_WIDTH * fontScale }]}>
        <View style={styles.ratingTotals}>
          <Stars rating={rating} size={18} />
          <Text variant="caption">{formatCount(reviewCount, 'Google review')}</Text>
        </View>
        {change && (
          <RatingChange {...change} firstChartMonth={months[0].month} isInline={isNarrow} />
        )}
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
