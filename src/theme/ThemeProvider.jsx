import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import * as SystemUI from 'expo-system-ui';
import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from './themes';

// Paper's own icon font is not installed.
const paperSettings = {
  icon: ({ name, size, color }) => <Ionicons name={name} size={size} color={color} aria-hidden />,
};

/** Provides the light or dark theme, following the system's colour scheme. */
export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  // The native root view shows between screens, and is white by default.
  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <PaperProvider theme={theme} settings={paperSettings}>
      {children}
    </PaperProvider>
  );
}

ThemeProvider.propTypes = { children: PropTypes.node };
