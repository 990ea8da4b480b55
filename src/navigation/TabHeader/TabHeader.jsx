import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandGradient, FocusedStatusBar, Icon, IconButton, Text } from '../../components';
import { useCurrentLocation, useMember } from '../../session';
import { LocationSheet } from './LocationSheet';
import { useStyles } from './styles';

/** The tab's title and the location's name; with two or more locations, the switcher. */
export function TabHeader({ title }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const location = useCurrentLocation();
  const canSwitch = useMember().locations.length > 1;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const locationLabel = (
    <View style={styles.location}>
      <Icon name="location" size={14} color="onBrand" />
      <Text variant="label" color="onBrand" maxFontSizeMultiplier={1.5} style={styles.locationName}>
        {location.name}
      </Text>
      {canSwitch && <Icon name="chevron-down" size={14} color="onBrand" />}
    </View>
  );

  return (
    <BrandGradient style={{ paddingTop: insets.top }}>
      <FocusedStatusBar style="light" />
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="title" color="onBrand" role="heading" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {canSwitch ? (
            <Pressable
              role="button"
              aria-label={`Switch location, ${location.name}`}
              onPress={() => setIsSheetOpen(true)}
              style={({ pressed }) => [styles.switcher, pressed && styles.pressed]}
            >
              {locationLabel}
            </Pressable>
          ) : (
            locationLabel
          )}
        </View>
        <IconButton
          variant="onBrand"
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <LocationSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </BrandGradient>
  );
}

TabHeader.propTypes = { title: PropTypes.string.isRequired };
