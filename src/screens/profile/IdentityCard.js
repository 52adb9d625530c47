import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, InlineIcon, LeadingTile, Monogram } from '../../components';
import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getInitials } from '../../utils/text';

/** The name from the identification, which the user cannot change. */
export function IdentityCard({ user }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Card accessible style={styles.row}>
      {!isLargeText && <Monogram letters={getInitials(user.full_name)} size={56} />}
      <View style={styles.text}>
        <AppText variant="cardTitle">{user.full_name}</AppText>
        <View style={styles.method}>
          <InlineIcon textVariant="caption" name="check-decagram" size={15} color="success" />
          <AppText variant="caption" color="success" style={styles.text}>
            {t('profile.identifiedWith', { method: t(`identificationMethod.${user.id_method}`) })}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

/** Takes the place of `IdentityCard` while signed out. */
export function VisitorCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <View style={styles.row}>
        <LeadingTile icon="shield-account-outline" tone="accent" size={56} />
        <View style={styles.text}>
          <AppText variant="cardTitle">{t('profile.visitorTitle')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('profile.visitorMessage')}
          </AppText>
        </View>
      </View>
      <Button label={t('common.identify')} onPress={() => navigation.navigate('Identify')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.MD },
  text: { flex: 1, gap: 2 },
  method: { flexDirection: 'row', gap: SPACING.XS },
});
