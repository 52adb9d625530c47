import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../constants/theme';
import { AppText } from './AppText';

/** Two letters on a rounded square of the colour `fill`, or, without one, on an avatar's circle. */
export function Monogram({ letters, fill, size = 40 }) {
  const { colors } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: fill ? RADIUS.CONTROL : RADIUS.PILL,
    backgroundColor: fill ?? colors.primary,
  };

  return (
    <View aria-hidden style={[styles.monogram, shape]}>
      <AppText
        variant="cardTitle"
        color={fill ? 'onFill' : 'onPrimary'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {letters}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  monogram: { alignItems: 'center', justifyContent: 'center' },
});
