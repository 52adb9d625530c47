import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../constants/theme';
import { useFontScale } from '../hooks/useFontScale';
import { Icon } from './Icon';

/** An `Icon` that is centred on the first line of the `textVariant` text beside it, at any font scale. */
export function InlineIcon({ textVariant, size = 20, ...iconProps }) {
  const fontScale = useFontScale();

  return (
    <View style={[styles.line, { height: TYPOGRAPHY[textVariant].lineHeight * fontScale }]}>
      <Icon size={size * Math.min(fontScale, MAX_BAR_FONT_SCALE)} {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
});
