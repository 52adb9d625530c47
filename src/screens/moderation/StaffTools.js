import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, IconTile, Touchable } from '../../components';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../constants/theme';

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

  return (
    <Card style={styles.card}>
      {TOOLS.map(({ name, routeName, icon, tone }) => (
        <Touchable key={name} onPress={() => navigation.navigate(routeName)} style={styles.tool}>
          <IconTile icon={icon} tone={tone} size={44} />
          <AppText variant="tab" centered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t(`moderation.tools.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: SPACING.XS },
  tool: { flex: 1, alignItems: 'center', gap: SPACING.SM, paddingVertical: SPACING.MD },
});
