import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES } from '../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** An icon-only button. `label` is its accessible name; `hasDot` adds the unread mark. */
export function IconButton({ icon, label, color = 'text', size = 24, hasDot, ...touchableProps }) {
  const { colors } = useTheme();

  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <Icon name={icon} size={size} color={touchableProps.disabled ? 'outlineStrong' : color} />
      {hasDot && (
        <View
          style={[styles.dot, { backgroundColor: colors.accent, borderColor: colors.surface }]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.TOUCH_TARGET,
    height: SIZES.TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    position: 'absolute',
    top: 9,
    right: 9,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: RADIUS.PILL,
  },
});
