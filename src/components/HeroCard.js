import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { FILL_COLORS, ON_FILL_COLORS } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/theme';
import { AUSEKLIS_PATH } from './Auseklis';
import { Touchable } from './Touchable';

const CELL_SIZE = 160;
const CELL_PATH = `${AUSEKLIS_PATH} M130 112 148 130 130 148 112 130Z`;
const ROW_OFFSETS = [-50, 110, 270, 430];
const COLUMN_OPACITIES = [0, 0, 0.02, 0.045, 0.075, 0.11, 0.15];
const VIEW_BOX = `0 0 ${CELL_SIZE * COLUMN_OPACITIES.length - 80} 480`;

/** A pattern of stars that fills its parent and fades towards the left. */
const Ornament = memo(function Ornament() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ornament]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMaxYMid slice">
        {COLUMN_OPACITIES.map((opacity, columnIndex) => (
          <G key={columnIndex} fill={ON_FILL_COLORS.onFill} fillOpacity={opacity}>
            {ROW_OFFSETS.map((y) => (
              <Path
                key={y}
                d={CELL_PATH}
                transform={`translate(${columnIndex * CELL_SIZE} ${y})`}
              />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
});

/**
 * A solid card with the ornament. Its children use the `onFill` theme colours.
 *
 * @param {object} props
 * @param {keyof typeof FILL_COLORS} [props.fill]
 */
export function HeroCard({ fill = 'accent', onPress, style, children, ...viewProps }) {
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress}
      style={[styles.card, { backgroundColor: FILL_COLORS[fill] }, style]}
      {...viewProps}
    >
      <Ornament />
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  ornament: { pointerEvents: 'none' },
  card: { gap: SPACING.MD, padding: 20, borderRadius: RADIUS.HERO, overflow: 'hidden' },
});
