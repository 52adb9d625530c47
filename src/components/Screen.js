import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FOOTER_FONT_SCALE, SIZES, SPACING } from '../constants/theme';
import { MaxFontScaleContext } from '../hooks/useFontScale';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { ScrollContent } from './ScrollContent';

const LEADING_ICONS = { back: 'chevron-left', close: 'close' };

function ScreenHeader({ title, leading, onLeadingPress, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HeaderBar>
      <View style={styles.headerSide}>
        <IconButton
          icon={LEADING_ICONS[leading]}
          size={leading === 'back' ? 30 : 26}
          label={t(`common.${leading}`)}
          onPress={onLeadingPress ?? (() => navigation.goBack())}
        />
      </View>
      {title ? (
        <AppText variant="cardTitle" role="heading" centered numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <View style={[styles.headerSide, styles.actions]}>
        {actions || <View style={styles.actionSpacer} />}
      </View>
    </HeaderBar>
  );
}

/**
 * The frame of a stack screen: header, offline banner, content, and a footer that stays above the
 * safe area and the keyboard.
 *
 * @param {object} props
 * @param {'back' | 'close' | 'none'} [props.leading] The header's left button; `none` omits the header.
 * @param {import('react').ReactNode} [props.actions] Buttons at the right of the header.
 * @param {import('react').ReactNode} [props.footer] The screen's main action.
 * @param {boolean} [props.scrollable] False for content that scrolls itself, such as `QueryList`.
 * @param {() => Promise} [props.onRefresh] Enables pull to refresh.
 */
export function Screen({
  title,
  leading = 'back',
  onLeadingPress,
  actions,
  footer,
  scrollable = true,
  onRefresh,
  scrollRef,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const ownScrollRef = useRef(null);
  const contentRef = scrollRef ?? ownScrollRef;
  const bottomColor = footer ? colors.surface : colors.background;
  const handleContentSizeChange = useScrollToFocusedInput(contentRef);

  return (
    // The bottom inset is outside the avoiding view, so it adds no gap above an open keyboard.
    <View style={[styles.fill, { paddingBottom: insets.bottom, backgroundColor: bottomColor }]}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.background }]}
      >
        {leading === 'none' ? (
          <View style={{ height: insets.top }} />
        ) : (
          <ScreenHeader
            title={title}
            leading={leading}
            onLeadingPress={onLeadingPress}
            actions={actions}
          />
        )}
        {scrollable ? (
          <ScrollContent
            ref={contentRef}
            onContentSizeChange={handleContentSizeChange}
            onRefresh={onRefresh}
          >
            {children}
          </ScrollContent>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View
            style={[
              styles.footer,
              { backgroundColor: colors.surface, borderTopColor: colors.outline },
            ]}
          >
            <MaxFontScaleContext value={MAX_FOOTER_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headerSide: {
    flexGrow: 1,
    minWidth: SIZES.TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
  },
  actions: { justifyContent: 'flex-end' },
  // Balances the leading button, which centres the title.
  actionSpacer: { width: SIZES.TOUCH_TARGET },
  title: { flexShrink: 1 },
  footer: {
    gap: SPACING.SM,
    paddingHorizontal: SPACING.LG,
    paddingVertical: SPACING.MD,
    borderTopWidth: 1,
  },
});
