import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, HeroCard, Icon } from '../../components';
import { SPACING } from '../../constants/theme';

/** Says why Rosini asks for donations. */
export function DonationHero() {
  const { t } = useTranslation();

  return (
    <HeroCard fill="black" style={styles.hero}>
      <Icon name="heart" size={28} color="onFillAccent" />
      <AppText variant="title" color="onFill">
        {t('donations.heroTitle')}
      </AppText>
      <AppText variant="bodySmall" color="onFillSecondary">
        {t('donations.heroMessage')}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.SM },
});
