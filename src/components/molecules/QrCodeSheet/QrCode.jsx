import PropTypes from 'prop-types';
import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

import { useTheme } from '../../../theme';

// The margin, in modules, that the QR code standard requires.
const QUIET_ZONE_WIDTH = 4;

/** Returns an SVG path with one unit square for each dark module of `rows`. */
function buildPath(rows) {
  return rows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

/** Fills its parent, whose background must be `qrBackground`. */
export function QrCode({ value }) {
  const { colors } = useTheme();
  const { size, path } = useMemo(() => {
    const code = encode(value, { ecc: 'M', border: QUIET_ZONE_WIDTH });
    return { size: code.size, path: buildPath(code.data) };
  }, [value]);

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
      <Path d={path} fill={colors.qrForeground} />
    </Svg>
  );
}

QrCode.propTypes = { value: PropTypes.string.isRequired };
