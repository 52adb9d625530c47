import { create as createQrCode } from 'qrcode';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { QR_CODE_COLORS } from '../constants/colors';
import { RADIUS } from '../constants/theme';

/** The blank border, in modules, that the QR code standard requires. */
const QUIET_ZONE_WIDTH = 4;

/** Returns an SVG path with a unit square for each dark module. */
function buildModulePath({ size, data }) {
  const buildSquare = (index) => `M${index % size} ${Math.floor(index / size)}h1v1h-1z`;
  return Array.from(data, (isDark, index) => (isDark ? buildSquare(index) : '')).join('');
}

/** A QR code of `value`, `size` points wide with its border. `label` is its accessible name. */
export function QrCode({ value, size, label, style }) {
  const { path, moduleCount } = useMemo(() => {
    const { modules } = createQrCode(value, { errorCorrectionLevel: 'M' });
    return { path: buildModulePath(modules), moduleCount: modules.size };
  }, [value]);
  const viewBoxSize = moduleCount + 2 * QUIET_ZONE_WIDTH;

  return (
    <View accessible role="img" aria-label={label} style={[styles.code, style]}>
      <Svg
        width={size}
        height={size}
        viewBox={[-QUIET_ZONE_WIDTH, -QUIET_ZONE_WIDTH, viewBoxSize, viewBoxSize].join(' ')}
      >
        <Path d={path} fill={QR_CODE_COLORS.foreground} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  code: {
    alignSelf: 'center',
    borderRadius: RADIUS.CARD,
    backgroundColor: QR_CODE_COLORS.background,
  },
});
