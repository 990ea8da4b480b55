import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import logo from '../../assets/logo.svg';
import { BrandGradient, FocusedStatusBar, Text } from '../../components';
import { useIsKeyboardVisible } from '../../utils/useIsKeyboardVisible';
import { useStyles } from './styles';

const WINDOW_HEIGHT_RATIO = 0.34;

/** Collapses while the keyboard is open, so that the form stays in view. */
export function Hero() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <BrandGradient style={[styles.hero, { paddingTop: insets.top }]}>
      <FocusedStatusBar style="light" />
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      {!isKeyboardVisible && (
        <View style={[styles.brand, { minHeight: height * WINDOW_HEIGHT_RATIO }]}>
          <View style={styles.logoTile}>
            <Image source={logo} style={styles.logo} accessibilityLabel="Dinewick logo" />
          </View>
          <Text variant="title" color="onBrand">
            Dinewick
          </Text>
          <Text color="onBrand" align="center">
            Every guest heard, wherever you are
          </Text>
        </View>
      )}
    </BrandGradient>
  );
}
