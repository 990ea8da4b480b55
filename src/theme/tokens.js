const brandColors = {
  brand: '#4350D8',
  onBrand: '#FFFFFF',
  onBrandContainer: 'rgba(255, 255, 255, 0.16)',
  onBrandDecoration: 'rgba(255, 255, 255, 0.08)',
  onBrandOutline: 'rgba(255, 255, 255, 0.6)',
  // Not every camera app reads an inverted code.
  qrForeground: '#000000',
  qrBackground: '#FFFFFF',
  cameraBackground: '#000000',
  cameraOverlay: 'rgba(37, 44, 85, 0.85)',
  photoBackground: '#000000',
};

export const lightColors = {
  ...brandColors,
  primary: '#4350D8',
  onPrimary: '#FFFFFF',
  primaryContainer: '#ECEEFF',
  background: '#F3F6FD',
  onBackground: '#1F2757',
  surface: '#FFFFFF',
  onSurface: '#273060',
  onSurfaceVariant: '#566089',
  outline: '#B9C3E6',
  outlineVariant: '#E1E7F6',
  success: '#0E7442',
  successContainer: '#E3F6EB',
  warning: '#8F5200',
  warningContainer: '#FFF1D9',
  error: '#BC2A32',
  errorContainer: '#FDEBEC',
  info: '#1A5FBF',
  infoContainer: '#E6F0FD',
  star: '#E39A0B',
  backdrop: 'rgba(14, 19, 37, 0.45)',
  shadow: 'rgba(31, 39, 87, 0.06)',
};

export const darkColors = {
  ...brandColors,
  primary: '#9CA8FF',
  onPrimary: '#11163A',
  primaryContainer: '#252C55',
  background: '#0E1325',
  onBackground: '#EEF0FF',
  surface: '#181E36',
  onSurface: '#D6DBF2',
  onSurfaceVariant: '#A5ADCD',
  outline: '#46507E',
  outlineVariant: '#2A3256',
  success: '#5FDCA0',
  successContainer: '#12321F',
  warning: '#F7BB55',
  warningContainer: '#3A2A0E',
  error: '#FF9094',
  errorContainer: '#3D1719',
  info: '#82B8FF',
  infoContainer: '#142B4A',
  star: '#F7BB55',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.2)',
};

export const brandGradient = ['#3F46C8', '#4350D8', '#2673CC'];

function buildTone(color, container, icon) {
  return { color, container, onColor: 'onPrimary', icon };
}

/** Each tone names its colours in `theme.colors` and its default icon. */
export const TONES = {
  primary: buildTone('primary', 'primaryContainer', 'information-circle'),
  success: buildTone('success', 'successContainer', 'checkmark-circle'),
  warning: buildTone('warning', 'warningContainer', 'warning'),
  error: buildTone('error', 'errorContainer', 'alert-circle'),
  info: buildTone('info', 'infoContainer', 'information-circle'),
  neutral: buildTone('onSurfaceVariant', 'outlineVariant', 'information-circle'),
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { tile: 10, control: 14, card: 16, sheet: 28, pill: 999 };

export const sizes = { touchTarget: 48, control: 52, tabBar: 66, contentMaxWidth: 640 };

export const fontFamilies = {
  regular: 'PlusJakartaSans_400Regular',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
};

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 52, lineHeight: 62 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 24 },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
};

/** Styles that several components spread into their own. */
export const layout = {
  column: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  centered: { alignItems: 'center', justifyContent: 'center' },
};
