import PropTypes from 'prop-types';
import { View } from 'react-native';

import { radii } from '../../../theme';
import { useStyles } from './styles';

/** One placeholder block of a loading state. */
export function Skeleton({ width = '100%', height = 12, radius = radii.pill }) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

Skeleton.propTypes = {
  width: PropTypes.oneOfType([PropTypes.number, PropTypes.string]),
  height: PropTypes.number,
  radius: PropTypes.number,
};
