import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { Icon } from './Icon';

/** An icon on a rounded square in the colours of `tone`. */
export function IconTile({ icon, tone = 'neutral', size = 40 }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.3) };

  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} size={Math.round(size * 0.58)} color={tone} />
    </View>
  );
}

/** An `IconTile` at the start of a row. A large font scale hides it, which leaves its width to the text. */
export function LeadingTile(tileProps) {
  return useIsLargeText() ? null : <IconTile {...tileProps} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
