import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';

const TONE_ICONS = {
  success: 'check-decagram',
  info: 'information',
  warning: 'alert',
  error: 'alert-circle',
  neutral: 'information-outline',
};

/**
 * A tinted banner with a `title`, a `message` or both. A screen reader announces an error.
 *
 * @param {object} props
 * @param {keyof typeof TONE_ICONS} [props.tone]
 * @param {string | null} [props.icon] Replaces the tone's icon; null hides it.
 * @param {import('react').ReactNode} [props.children] Shown under the text.
 * @param {import('react').ReactNode} [props.action] A button, shown across the banner's bottom.
 */
export function Notice({
  tone = 'info',
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
  children,
}) {
  const { colors } = useTheme();
  const isError = tone === 'error';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : null);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <View style={styles.body}>
        {icon && <InlineIcon textVariant="label" name={icon} color={tone} />}
        <View style={styles.content}>
          {title ? (
            <AppText variant="label" color={tone}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="bodySmall" color={isError ? 'error' : 'text'}>
              {message}
            </AppText>
          ) : null}
          {children}
        </View>
      </View>
      {action}
    </View>
  );
}

/** Small print with an optional leading icon. */
export function Footnote({ icon, centered = false, children }) {
  // Centred text that wraps would leave the icon alone at the edge.
  const isIconHidden = useIsLargeText() && centered;

  return (
    <View style={[styles.footnote, centered && styles.centered]}>
      {icon && !isIconHidden && (
        <InlineIcon textVariant="caption" name={icon} size={16} color="textSecondary" />
      )}
      <AppText
        variant="caption"
        color="textSecondary"
        centered={centered}
        style={styles.footnoteText}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.MD, padding: 14, borderRadius: RADIUS.CONTROL },
  body: { flexDirection: 'row', gap: SPACING.SM },
  content: { flex: 1, gap: SPACING.XS },
  footnote: { flexDirection: 'row', gap: SPACING.SM, paddingHorizontal: SPACING.XS },
  centered: { justifyContent: 'center' },
  footnoteText: { flexShrink: 1 },
});
