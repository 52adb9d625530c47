import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, IconTile, Touchable } from '../../components';
import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

const TOOLS = [
  { name: 'news', routeName: 'NewsComposer', icon: 'newspaper-plus', tone: 'info' },
  { name: 'donations', routeName: 'DonationLedger', icon: 'heart-outline', tone: 'accent' },
  { name: 'thresholds', routeName: 'Thresholds', icon: 'bullseye-arrow', tone: 'success' },
  { name: 'auditLog', routeName: 'AuditLog', icon: 'history', tone: 'warning' },
];

/** The shortcuts to the staff screens that are not about one initiative. */
export function StaffTools() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toolWidth = useIsLargeText() ? '50%' : '25%';

  return (
    <Card style={styles.card}>
      {TOOLS.map(({ name, routeName, icon, tone }) => (
        <Touchable
          key={name}
          onPress={() => navigation.navigate(routeName)}
          style={[styles.tool, { width: toolWidth }]}
        >
          <IconTile icon={icon} tone={tone} size={44} />
          <AppText variant="tab" centered>
            {t(`moderation.tools.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.XS },
  tool: { alignItems: 'center', gap: SPACING.SM, paddingVertical: SPACING.MD },
});
