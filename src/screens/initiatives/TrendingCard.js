import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, HeroCard, InlineIcon, SignatureProgress } from '../../components';
import { formatTarget } from '../../utils/initiatives';

/** The large card of the initiative with the most signatures in the last 7 days. */
export function TrendingCard({ initiative }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HeroCard
      onPress={() => navigation.navigate('InitiativeDetail', { initiativeId: initiative.id })}
    >
      <View style={styles.label}>
        <InlineIcon textVariant="caption" name="trending-up" size={16} color="onFill" />
        <AppText variant="captionStrong" color="onFill" style={styles.labelText}>
          {`${t('initiativeList.trending')} · ${formatTarget(initiative)}`}
        </AppText>
      </View>
      <AppText variant="title" color="onFill">
        {initiative.title}
      </AppText>
      <SignatureProgress initiative={initiative} onFill />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', gap: 6 },
  labelText: { flex: 1 },
});
