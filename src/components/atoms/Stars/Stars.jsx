import PropTypes from 'prop-types';
import { View } from 'react-native';

import { formatRating } from '../../../utils/text';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';

const STAR_VALUES = [1, 2, 3, 4, 5];

/** Five stars, with a fractional `rating` drawn to the nearest half. */
export function Stars({ rating, size = 14 }) {
  const styles = useStyles();
  const roundedRating = Math.round(rating * 2) / 2;
  return (
    <View style={styles.row} accessible role="img" aria-label={formatRating(rating)}>
      {STAR_VALUES.map((value) => {
        if (value <= roundedRating) {
          return <Icon key={value} name="star" size={size} color="star" />;
        }
        if (value - 0.5 === roundedRating) {
          return <Icon key={value} name="star-half" size={size} color="star" />;
        }
        return <Icon key={value} name="star-outline" size={size} color="outline" />;
      })}
    </View>
  );
}

Stars.propTypes = { rating: PropTypes.number.isRequired, size: PropTypes.number };
