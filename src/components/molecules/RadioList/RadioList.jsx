import PropTypes from 'prop-types';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Icon } from '../../atoms/Icon/Icon';
import { Text } from '../../atoms/Text/Text';
import { ListCard } from '../ListCard/ListCard';
import { ListRow } from '../ListRow/ListRow';
import { useStyles } from './styles';

/** One choice of `options`, bound to the react-hook-form field `name`. */
export function RadioList({ control, name, label, options }) {
  const { value, onChange } = useController({ control, name }).field;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.field}>
      <Text variant="label">{label}</Text>
      <ListCard>
        {options.map((option) => {
          const isChecked = option.value === value;
          return (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={isChecked}
              title={option.label}
              subtitle={option.description}
              trailing={
                <Icon
                  name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={isChecked ? 'primary' : 'onSurfaceVariant'}
                />
              }
              onPress={() => onChange(option.value)}
            />
          );
        })}
      </ListCard>
    </View>
  );
}

RadioList.propTypes = {
  control: PropTypes.object.isRequired,
  name: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  options: PropTypes.arrayOf(
    PropTypes.shape({
      value: PropTypes.string.isRequired,
      label: PropTypes.string.isRequired,
      description: PropTypes.string,
    }),
  ).isRequired,
};
