import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText, Badge, Card, LeadingTile } from '../../components';
import { SPACING } from '../../constants/theme';
import { useScaledLineCount } from '../../hooks/useFontScale';
import { formatRelativeTime } from '../../utils/format';
import { getKindAppearance } from './notificationKinds';

/** One item of the inbox. `now` is the time in milliseconds from which its age is counted. */
export function NotificationCard({ notification, now, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const lineCount = useScaledLineCount(3);
  const { kind, title, note, is_unread: isUnread, created_at: createdAt } = notification;
  const { icon, tone } = getKindAppearance(kind);
  // The phone's clock can be behind the server's.
  const age = formatRelativeTime(Math.min(Date.parse(createdAt), now), now);

  return (
    <Card onPress={onPress} style={styles.card}>
      <LeadingTile icon={icon} tone={tone} />
      <View style={styles.content}>
        <View style={styles.header}>
          <AppText variant="label" color={tone} style={styles.kind}>
            {t([`inbox.kind.${kind}`, 'inbox.kind.unknown'])}
          </AppText>
          {isUnread && <Badge tone="accent" label={t('inbox.unread')} />}
        </View>
        <AppText variant="bodyStrong" numberOfLines={lineCount}>
          {title || t('inbox.untitled')}
        </AppText>
        {note ? (
          <View style={[styles.note, { borderLeftColor: colors.outline }]}>
            <AppText variant="bodySmall" color="textSecondary" numberOfLines={lineCount}>
              {note}
            </AppText>
          </View>
        ) : null}

        <AppText variant="caption" color="textSecondary">
          {notification.is_author ? `${age} · ${t('inbox.ownInitiative')}` : age}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  content: { flex: 1, gap: SPACING.XS },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.SM },
  kind: { flex: 1 },
  note: { paddingLeft: SPACING.SM, borderLeftWidth: 3 },
});
