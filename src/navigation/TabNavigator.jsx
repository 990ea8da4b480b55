import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useCurrentLocation } from '../session';
import { renderLocationScope } from './LocationScope';
import { TabBar } from './TabBar/TabBar';
import { TabHeader } from './TabHeader/TabHeader';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;
const renderHeader = ({ route }) => <TabHeader title={route.name} />;

export function TabNavigator() {
  if (!useCurrentLocation()) {
    return null;
  }
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderLocationScope}
      screenOptions={{ header: renderHeader }}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
