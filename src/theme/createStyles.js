import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { darkTheme, lightTheme } from './themes';

/** Returns a `useStyles` hook for the style sheet that `buildStyles(theme)` describes. */
export function createStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
