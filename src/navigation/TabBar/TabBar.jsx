import PropTypes from 'prop-types';
import { Pressable, View } from 'react-native';

import { Badge, Icon, Text } from '../../components';
import { useCurrentLocation } from '../../session';
import { TABS } from '../tabs';
import { useStyles } from './styles';

const useNoBadge = () => 0;

function TabButton({ tab, isSelected, onPress }) {
  const styles = useStyles();
  const { name, icon, useBadgeCount = useNoBadge, badgeLabel } = tab;
  const badgeCount = useBadgeCount(useCurrentLocation().id);
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount ? `${name}, ${badgeCount} ${badgeLabel}` : name}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
        <Badge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant="small"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {name}
      </Text>
    </Pressable>
  );
}

TabButton.propTypes = {
  tab: PropTypes.object.isRequired,
  isSelected: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();

  function handlePress(route) {
    // `useScrollToTop` listens to this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            tab={TABS[index]}
            isSelected={index === state.index}
            onPress={() => handlePress(route)}
          />
        ))}
      </View>
    </View>
  );
}

TabBar.propTypes = {
  state: PropTypes.object.isRequired,
  navigation: PropTypes.object.isRequired,
  insets: PropTypes.object.isRequired,
};
