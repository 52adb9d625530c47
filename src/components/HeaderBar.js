import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from '../constants/theme';
import { MaxFontScaleContext } from '../hooks/useFontScale';
import { OfflineBanner } from './OfflineBanner';

/** The bar under the status bar that tab and stack headers share, with the offline banner below it. */
export function HeaderBar({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.surface }}>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <View style={[styles.bar, { borderBottomColor: colors.outline }]}>{children}</View>
        <OfflineBanner />
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZES.HEADER,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.XS,
    borderBottomWidth: 1,
  },
});
