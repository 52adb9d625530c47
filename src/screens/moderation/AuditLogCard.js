import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, LeadingTile } from '../../components';
import { SPACING } from '../../constants/theme';
import { useScaledLineCount } from '../../hooks/useFontScale';
import { formatDate, formatDateTime, formatNumber } from '../../utils/format';

const formatCount = (value) => formatNumber(Number(value));

/** `actor` names who acts when it is not a moderator. */
const ACTIONS = {
  published: { icon: 'check', tone: 'success' },
  rejected: { icon: 'undo', tone: 'warning' },
  deadline_extended: { icon: 'calendar-arrow-right', tone: 'info', formatValue: formatDate },
  threshold_reached: { icon: 'flag-checkered', tone: 'success', actor: 'system' },
  submitted: { icon: 'send-outline', tone: 'info' },
  accepted: { icon: 'check-circle-outline', tone: 'success' },
  declined: { icon: 'close-circle-outline', tone: 'neutral' },
  expired: { icon: 'timer-sand-complete', tone: 'neutral', actor: 'system' },
  removed: { icon: 'eye-off-outline', tone: 'error' },
  signatures_exported: { icon: 'table-account', tone: 'accent' },
  cover_sheet_exported: { icon: 'file-document-outline', tone: 'accent' },
  ledger_exported: { icon: 'cash-multiple', tone: 'accent' },
  count_repaired: {
    icon: 'wrench-outline',
    tone: 'error',
    actor: 'system',
    formatValue: formatCount,
  },
  threshold_changed: { icon: 'bullseye-arrow', tone: 'info', formatValue: formatCount },
  role_granted: { icon: 'shield-plus-outline', tone: 'success', actor: 'operator' },
  role_revoked: { icon: 'shield-remove-outline', tone: 'warning', actor: 'operator' },
};

/** An `AuditLogEntry`. Pressing one that concerns an initiative opens its moderation. */
export function AuditLogCard({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detailLineCount = useScaledLineCount(4);
  // A newer server may log an action that this version does not know.
  const { icon = 'history', tone, actor = 'deleted', formatValue } = ACTIONS[entry.action] ?? {};
  const actorName = entry.actor_name ?? t(`moderation.auditLog.actors.${actor}`);
  const detail = formatValue
    ? `${formatValue(entry.previous_value)} → ${formatValue(entry.new_value)}`
    : entry.note;

  function openInitiative() {
    navigation.navigate('ModerationInitiative', { initiativeId: entry.initiative_id });
  }

  return (
    <Card onPress={entry.initiative_id ? openInitiative : undefined} style={styles.card}>
      <LeadingTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">
          {t(`moderation.auditLog.actions.${entry.action}`, { defaultValue: entry.action })}
        </AppText>
        {entry.subject ? <AppText variant="bodySmall">{entry.subject}</AppText> : null}
        {detail ? (
          <AppText variant="bodySmall" color="textSecondary" numberOfLines={detailLineCount}>
            {detail}
          </AppText>
        ) : null}
        <AppText variant="caption" color="textSecondary">
          {`${actorName} · ${formatDateTime(entry.created_at)}`}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.MD },
  text: { flex: 1, gap: SPACING.XS },
});
