import PropTypes from 'prop-types';

import { Text } from '../Text/Text';
import { useStyles } from './styles';

export function SectionLabel({ children, color = 'onSurfaceVariant', style }) {
  const styles = useStyles();
  return (
    <Text variant="small" color={color} role="heading" style={[styles.label, style]}>
      {children}
    </Text>
  );
}

SectionLabel.propTypes = {
  children: PropTypes.node,
  color: PropTypes.string,
  style: PropTypes.any,
};
