import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

/** The eight-pointed Auseklis star in a 100 × 100 box. */
export const AUSEKLIS_PATH =
  'M30 0 50 20 70 0V30H100L80 50 100 70H70V100L50 80 30 100V70H0L20 50 0 30H30Z';

/** Rosini's mark in the theme colour `color`, with `children` centred on it. */
export function Auseklis({ size = 24, color = 'accent', children }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={AUSEKLIS_PATH} fill={colors[color]} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center' },
});
