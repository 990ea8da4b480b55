import { LinearGradient } from 'expo-linear-gradient';

import { brandGradient } from '../../../theme';

/** A view filled with the brand gradient; its content uses the `onBrand` colours. */
export function BrandGradient(viewProps) {
  return <LinearGradient colors={brandGradient} start={[0, 0]} end={[1, 1]} {...viewProps} />;
}
