import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TOPIC_ICONS } from '../../constants/initiatives';
import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatTarget } from '../../utils/initiatives';
import { AppText } from '../AppText';
import { StatusBadge } from '../Badge';
import { IconTile } from '../IconTile';

/**
 * The line above an initiative's title: topic tile, addressee and status. A draft has no topic.
 *
 * @param {object} props
 * @param {string} [props.detail] Follows the addressee.
 * @param {import('react').ReactNode} [props.badge] Replaces the status badge; null hides it.
 */
export function InitiativeMeta({ initiative, detail, badge }) {
  const { topic, status } = initiative;
  const isLargeText = useIsLargeText();
  // Subscribes to language changes for `formatTarget`.
  useTranslation();

  return (
    <View style={[styles.meta, isLargeText && styles.wrappedMeta]}>
      {topic && <IconTile icon={TOPIC_ICONS[topic]} tone={topic} size={28} />}
      <AppText
        variant="caption"
        color="textSecondary"
        style={[styles.target, isLargeText && styles.wideTarget]}
      >
        {[formatTarget(initiative), detail].filter(Boolean).join(' · ')}
      </AppText>
      {badge === undefined ? <StatusBadge status={status} /> : badge}
    </View>
  );
}

const styles = StyleSheet.create({
  meta: { flexDirection: 'row', alignItems: 'center', gap: SPACING.SM },
  wrappedMeta: { flexWrap: 'wrap' },
  target: { flex: 1, minWidth: '25%' },
  // `minWidth` moves the badge to the next line.
  wideTarget: { minWidth: '80%' },
});
