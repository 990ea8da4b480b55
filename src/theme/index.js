export { useTheme } from 'react-native-paper';

export { createStyles } from './createStyles';
export { fontAssets } from './fonts';
export { ThemeProvider } from './ThemeProvider';
export { brandGradient, layout, radii, sizes, spacing, TONES, typography } from './tokens';
