import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Icon } from '../../atoms/Icon/Icon';
import { useStyles } from './styles';

const MIN_COLUMN_COUNT = 5;
const MAX_COLUMN_COUNT = 7;
const FILL_SPRING = { duration: 450, dampingRatio: 0.55 };

/** Returns the column count of the fewest rows that hold `dotCount` dots evenly. */
function getColumnCount(dotCount) {
  const rowCount = Math.ceil(dotCount / MAX_COLUMN_COUNT);
  return Math.ceil(dotCount / rowCount);
}

function Dot({ isFilled, isLast, isOnBrand, iconSize }) {
  const styles = useStyles();
  const scale = useSharedValue(isFilled ? 1 : 0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  // Reanimated skips the spring when the system asks for reduced motion.
  useEffect(() => scale.set(isFilled ? withSpring(1, FILL_SPRING) : 0), [scale, isFilled]);

  return (
    <View style={styles.dot}>
      <View style={[styles.outline, isOnBrand && styles.outlineOnBrand]}>
        {isLast && <Icon name="gift" size={iconSize} color={isOnBrand ? 'onBrand' : 'primary'} />}
      </View>
      <Animated.View style={[styles.fill, fillStyle]}>
        <Icon name="checkmark" size={iconSize} color="onPrimary" />
      </Animated.View>
    </View>
  );
}

Dot.propTypes = {
  isFilled: PropTypes.bool,
  isLast: PropTypes.bool,
  isOnBrand: PropTypes.bool,
  iconSize: PropTypes.number,
};

/** `dotCount` stamp positions, of which the first `filledCount` are stamped. */
export function StampDots({ dotCount, filledCount = 0, isOnBrand = false, label }) {
  const styles = useStyles();
  const columnCount = getColumnCount(dotCount);
  const cellPercent = Math.floor(1000 / Math.max(columnCount, MIN_COLUMN_COUNT)) / 10;
  const rows = Array.from({ length: Math.ceil(dotCount / columnCount) }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (_, columnIndex) => rowIndex * columnCount + columnIndex),
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.grid}>
      {rows.map((indexes) => (
        <View key={indexes[0]} style={styles.row}>
          {indexes.map((index) => (
            <View key={index} style={[styles.cell, { width: `${cellPercent}%` }]}>
              {index < dotCount && (
                <Dot
                  isFilled={index < filledCount}
                  isLast={index === dotCount - 1}
                  isOnBrand={isOnBrand}
                  iconSize={columnCount > MIN_COLUMN_COUNT ? 16 : 22}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

StampDots.propTypes = {
  dotCount: PropTypes.number.isRequired,
  filledCount: PropTypes.number,
  isOnBrand: PropTypes.bool,
  label: PropTypes.string.isRequired,
};
