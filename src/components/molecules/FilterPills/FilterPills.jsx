import PropTypes from 'prop-types';
import { Pressable, ScrollView, View } from 'react-native';

import { Badge } from '../../atoms/Badge/Badge';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

/** A single-choice bar, for a Screen's `toolbar`. It scrolls sideways when `options` overflow. */
export function FilterPills({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        role="tablist"
        style={styles.scroll}
        contentContainerStyle={styles.options}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              aria-label={option.count ? `${option.label}, ${option.count}` : option.label}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [styles.target, pressed && styles.pressed]}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Text variant="label" color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}>
                  {option.label}
                </Text>
                <Badge count={option.count} isInverted={isSelected} />
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

FilterPills.propTypes = {
  options: PropTypes.arrayOf(
    PropTypes.shape({
      value: PropTypes.string.isRequired,
      label: PropTypes.string.isRequired,
      count: PropTypes.number,
    }),
  ).isRequired,
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};
