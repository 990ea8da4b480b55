import PropTypes from 'prop-types';
import { useWindowDimensions, View } from 'react-native';

import { Card, IconTile, StatusPill, Text } from '../../components';
import { formatNumber } from '../../utils/text';
import { useStyles } from './styles';

const MIN_CARD_WIDTH = 136;

/** Returns the StatusPill props that compare the two weeks. Only an average can be null. */
function describeChange({ value, previousValue, formatValue, isHigherBetter }) {
  if (value === null) {
    return { label: 'No reviews', tone: 'neutral' };
  }
  if (previousValue === null) {
    return { label: 'None before', tone: 'neutral' };
  }
  if (value === previousValue) {
    return { label: 'No change', tone: 'neutral' };
  }
  const isUp = value > previousValue;
  return {
    label: `${isUp ? 'Up' : 'Down'} from ${formatValue(previousValue)}`,
    tone: isUp === isHigherBetter ? 'success' : 'warning',
    icon: isUp ? 'trending-up' : 'trending-down',
  };
}

export function FigureCard({
  label,
  icon,
  value,
  previousValue,
  formatValue = formatNumber,
  isHigherBetter = true,
  onPress,
}) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const valueText = value === null ? '–' : formatValue(value);
  const change = describeChange({ value, previousValue, formatValue, isHigherBetter });
  return (
    <View style={[styles.figure, { minWidth: MIN_CARD_WIDTH * fontScale }]}>
      <Card accessibilityLabel={`${label}: ${valueText}, ${change.label}`} onPress={onPress}>
        <IconTile icon={icon} />
        <View>
          <Text variant="display" style={styles.value} maxFontSizeMultiplier={1.5}>
            {valueText}
          </Text>
          <Text variant="bodyStrong">{label}</Text>
        </View>
        <View style={styles.change}>
          <StatusPill {...change} />
        </View>
      </Card>
    </View>
  );
}

FigureCard.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string.isRequired,
  value: PropTypes.number,
  previousValue: PropTypes.number,
  formatValue: PropTypes.func,
  isHigherBetter: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};
