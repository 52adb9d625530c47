import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';

import { MAX_FOOTER_FONT_SCALE, RADIUS, SPACING } from '../constants/theme';
import { MaxFontScaleContext } from '../hooks/useFontScale';
import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { Notice } from './Notice';

/**
 * Asks before an action that is hard to undo.
 *
 * @param {object} props
 * @param {boolean} [props.loading] Shows a spinner and blocks dismissal while the action runs.
 * @param {string} [props.error] Why the action failed.
 */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  error,
  onConfirm,
  onDismiss,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A portal is above every screen, also one that a link or a push opens meanwhile.
  const isShown = useIsFocused() && visible;

  // An open keyboard would cover the buttons.
  useEffect(() => {
    if (isShown) {
      Keyboard.dismiss();
    }
  }, [isShown]);

  return (
    <Portal>
      <Modal
        overlayAccessibilityLabel={t('common.close')}
        visible={isShown}
        dismissable={!loading}
        onDismiss={onDismiss}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <View role="alertdialog" aria-label={title} style={styles.body}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <AppText variant="title">{title}</AppText>
            <AppText variant="bodySmall" color="textSecondary">
              {message}
            </AppText>
          </ScrollView>
          <View style={styles.footer}>
            <MaxFontScaleContext value={MAX_FOOTER_FONT_SCALE}>
              {error ? <Notice tone="error" message={error} /> : null}
              <ButtonRow>
                <Button
                  variant="outline"
                  label={cancelLabel ?? t('common.cancel')}
                  disabled={loading}
                  onPress={onDismiss}
                />
                <Button
                  variant={destructive ? 'destructive' : 'primary'}
                  label={confirmLabel}
                  loading={loading}
                  onPress={() => onConfirm()}
                />
              </ButtonRow>
            </MaxFontScaleContext>
          </View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', marginHorizontal: SPACING.XL, borderRadius: RADIUS.HERO },
  body: { flexShrink: 1 },
  content: { gap: SPACING.MD, padding: SPACING.XL, paddingBottom: SPACING.SM },
  footer: { gap: SPACING.MD, padding: SPACING.XL, paddingTop: SPACING.MD },
});
