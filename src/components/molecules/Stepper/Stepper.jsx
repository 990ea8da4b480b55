import PropTypes from 'prop-types';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '../../atoms/IconButton/IconButton';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

/** Chooses an integer from `minimum` to `maximum`. `unit` is the plural noun that is counted. */
export function Stepper({ value, onChange, minimum, maximum, unit }) {
  const styles = useStyles();

  function changeValue(newValue) {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(String(newValue));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Fewer ${unit}`}
        isDisabled={value <= minimum}
        onPress={() => changeValue(value - 1)}
        style={styles.button}
      />
      <Text variant="heading" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={`More ${unit}`}
        isDisabled={value >= maximum}
        onPress={() => changeValue(value + 1)}
        style={styles.button}
      />
    </View>
  );
}

Stepper.propTypes = {
  value: PropTypes.number.isRequired,
  onChange: PropTypes.func.isRequired,
  minimum: PropTypes.number.isRequired,
  maximum: PropTypes.number.isRequired,
  unit: PropTypes.string.isRequired,
};
