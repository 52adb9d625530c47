import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SHADOWS } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/theme';
import { Touchable } from './Touchable';

/** A padded surface that spaces its children. With `onPress` it is one button. */
export function Card({ onPress, style, ...viewProps }) {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.surface }, style];

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.MD,
    padding: SPACING.LG,
    borderRadius: RADIUS.CARD,
    boxShadow: SHADOWS.card,
  },
});
