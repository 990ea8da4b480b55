import PropTypes from 'prop-types';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { Text } from '../../components';
import { useTheme } from '../../theme';
import {
  describeMonth,
  formatAxisLabel,
  formatMonth,
  getAxisValues,
  getPeerLineValues,
} from './figures';
import { AXIS_LABEL_WIDTH, PLOT_HEIGHT, useStyles } from './styles';

const POINT_RADIUS = 4;
const SELECTED_POINT_RADIUS = 6;
const PEER_LINE_DASHES = [5, 4];
const MIN_WIDTH_FOR_SHORT_NAMES = 40;
// Twelve labels share the width. The selected month's text below the chart scales in full.
const MAX_LABEL_FONT_SCALE = 1.3;

/** The line chart, under one button per month. The buttons are also its spoken equivalent. */
export function RatingChart({ months, selectedMonth, onSelect }) {
  const styles = useStyles();
  const [plotWidth, setPlotWidth] = useState(0);
  const monthWidth = plotWidth / months.length;

  return (
    <View style={styles.chart}>
      <View style={styles.monthColumns} aria-hidden>
        {months.map(({ month }) => (
          <View
            key={month}
            style={[styles.monthColumn, month === selectedMonth && styles.selectedMonthColumn]}
          />
        ))}
      </View>
      <View aria-hidden>
        {plotWidth > 0 && (
          <Lines months={months} selectedMonth={selectedMonth} monthWidth={monthWidth} />
        )}
      </View>
      <View
        role="group"
        aria-label="Chart of the monthly rating"
        style={styles.monthColumns}
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
      >
        {months.map((stat) => {
          const isSelected = stat.month === selectedMonth;
          const shortName = formatMonth(stat.month, 'MMM');
          return (
            <Pressable
              key={stat.month}
              role="button"
              aria-label={`${formatMonth(stat.month)}: ${describeMonth(stat)}`}
              onPress={() => onSelect(stat.month)}
              style={({ pressed }) => [styles.monthColumn, pressed && styles.pressed]}
            >
              <Text
                variant={isSelected ? 'label' : 'caption'}
                color={isSelected ? 'primary' : undefined}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {monthWidth >= MIN_WIDTH_FOR_SHORT_NAMES ? shortName : shortName[0]}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

RatingChart.propTypes = {
  months: PropTypes.array.isRequired,
  selectedMonth: PropTypes.string.isRequired,
  onSelect: PropTypes.func.isRequired,
};

function Lines({ months, selectedMonth, monthWidth }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const peerValues = getPeerLineValues(months);
  const ratings = [...months.map(({ avgRating }) => avgRating), ...peerValues];
  const axisValues = getAxisValues(ratings.filter((rating) => rating !== null));

  // Not `yAxisOffset`, with which the library places a missing value below the axis.
  const getPlotValue = (rating) => (rating === null ? undefined : rating - axisValues[0]);
  const ratingPoints = months.map(({ month, avgRating }) => ({
    value: getPlotValue(avgRating),
    dataPointRadius: month === selectedMonth ? SELECTED_POINT_RADIUS : POINT_RADIUS,
  }));
  const peerPoints = peerValues.map((rating) => ({ value: getPlotValue(rating) }));

  return (
    <LineChart
      data={ratingPoints}
      data2={peerValues.at(-1) === null ? undefined : peerPoints}
      interpolateMissingValues={false}
      extrapolateMissingValues={false}
      width={monthWidth * months.length}
      height={PLOT_HEIGHT}
      spacing={monthWidth}
      initialSpacing={monthWidth / 2}
      endSpacing={0}
      disableScroll
      maxValue={axisValues.at(-1) - axisValues[0]}
      noOfSections={axisValues.length - 1}
      yAxisLabelTexts={axisValues.map(formatAxisLabel)}
      yAxisLabelWidth={AXIS_LABEL_WIDTH}
      yAxisTextStyle={styles.axisLabel}
      allowFontScaling={false}
      yAxisThickness={0}
      xAxisColor={colors.outlineVariant}
      rulesType="solid"
      rulesColor={colors.outlineVariant}
      color1={colors.primary}
      thickness1={2.5}
      dataPointsColor1={colors.primary}
      color2={colors.onSurfaceVariant}
      thickness2={1.5}
      strokeDashArray2={PEER_LINE_DASHES}
      hideDataPoints2
    />
  );
}

Lines.propTypes = {
  months: PropTypes.array.isRequired,
  selectedMonth: PropTypes.string.isRequired,
  monthWidth: PropTypes.number.isRequired,
};
