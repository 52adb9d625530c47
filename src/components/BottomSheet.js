import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FOOTER_FONT_SCALE, RADIUS, SIZES, SPACING } from '../constants/theme';
import { MaxFontScaleContext } from '../hooks/useFontScale';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const SLIDE_DISTANCE = 160;

function SheetPanel({ title, onDismiss, footer, scrollable, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const handleContentSizeChange = useScrollToFocusedInput(scrollRef);
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: offset.get() }] }),
    [offset],
  );

  useEffect(() => {
    offset.set(withTiming(0, { duration: 220 }));
  }, [offset]);

  return (
    <Animated.View
      onAccessibilityEscape={onDismiss}
      style={[
        styles.panel,
        !scrollable && styles.fill,
        { marginTop: insets.top + SIZES.HEADER, paddingBottom: insets.bottom },
        { backgroundColor: colors.surface },
        slideStyle,
      ]}
    >
      <View style={styles.header}>
        <AppText variant="title" style={styles.fill}>
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
      </View>
      {scrollable ? (
        <ScrollView
          ref={scrollRef}
          onContentSizeChange={handleContentSizeChange}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, footer && styles.contentAboveFooter]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? (
        <View style={[styles.content, styles.footer]}>
          <MaxFontScaleContext value={MAX_FOOTER_FONT_SCALE}>{footer}</MaxFontScaleContext>
        </View>
      ) : null}
    </Animated.View>
  );
}

/**
 * A modal panel above the keyboard. The backdrop, its close button and Android's back button dismiss it.
 * It covers snackbars and dialogs, so it shows its errors inline.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.footer] Stays visible under the scrolling content.
 * @param {boolean} [props.scrollable] False gives a full-height sheet to content that scrolls itself.
 */
export function BottomSheet({ visible, onDismiss, scrollable = true, ...panelProps }) {
  const { colors } = useTheme();
  // A modal is above every screen, also one that a link or a push opens meanwhile.
  const isShown = useIsFocused() && visible;

  return (
    <Modal
      visible={isShown}
      onRequestClose={onDismiss}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        {/* A sheet that a header button opens would otherwise inherit the header's limit. */}
        <MaxFontScaleContext value={undefined}>
          <SheetPanel onDismiss={onDismiss} scrollable={scrollable} {...panelProps} />
        </MaxFontScaleContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.HERO, borderTopRightRadius: RADIUS.HERO },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.LG,
    paddingRight: SPACING.XS,
    paddingTop: SPACING.MD,
    paddingBottom: SPACING.XS,
  },
  content: { gap: SPACING.MD, paddingHorizontal: SPACING.LG, paddingBottom: SPACING.LG },
  contentAboveFooter: { paddingBottom: SPACING.SM },
  footer: { paddingTop: SPACING.SM },
});
