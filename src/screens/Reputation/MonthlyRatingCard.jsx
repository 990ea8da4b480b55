import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card, IconButton, Text } from '../../components';
import { describeMonth, formatMonth } from './figures';
import { RatingChart } from './RatingChart';
import { useStyles } from './styles';

const HINTS_BY_RATED_MONTH_COUNT = {
  0: 'No reviews in the last 12 months. Your next one starts the chart.',
  1: 'One month so far. The trend appears once a second month has reviews.',
};

/** The chart with its selected month, and `children` as the card's last row. */
export function MonthlyRatingCard({ months, children }) {
  const styles = useStyles();
  const [tappedMonth, setTappedMonth] = useState(null);
  const ratedMonths = months.filter(({ reviewCount }) => reviewCount > 0);
  const selectedStat = months.find(({ month }) => month === tappedMonth) ?? ratedMonths.at(-1);
  const selectedIndex = months.indexOf(selectedStat);
  const hint = HINTS_BY_RATED_MONTH_COUNT[ratedMonths.length];

  const getStepProps = (target) => ({
    variant: 'plain',
    isDisabled: !target,
    onPress: () => setTappedMonth(target.month),
  });

  return (
    <Card style={styles.chartCard}>
      <View style={styles.chartContent}>
        <View style={styles.headingRow}>
          <Text variant="subheading" role="heading">
            Monthly rating
          </Text>
          <Text variant="caption">Last 12 months</Text>
        </View>
        {selectedStat && (
          <>
            <RatingChart
              months={months}
              selectedMonth={selectedStat.month}
              onSelect={setTappedMonth}
            />
            <View style={styles.selection}>
              <IconButton
                icon="chevron-back"
                label="Previous month"
                {...getStepProps(months[selectedIndex - 1])}
              />
              <View accessible aria-live="polite" style={styles.selectionTexts}>
                <Text variant="label" align="center">
                  {formatMonth(selectedStat.month)}
                </Text>
                <Text variant="caption" align="center">
                  {describeMonth(selectedStat)}
                </Text>
              </View>
              <IconButton
                icon="chevron-forward"
                label="Next month"
                {...getStepProps(months[selectedIndex + 1])}
              />
            </View>
          </>
        )}
        {hint && <Text variant="caption">{hint}</Text>}
      </View>
      <Divider bold horizontalInset />
      {children}
    </Card>
  );
}

MonthlyRatingCard.propTypes = { months: PropTypes.array.isRequired, children: PropTypes.node };
