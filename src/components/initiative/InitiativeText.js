import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { AppText } from '../AppText';

function TextSection({ title, text }) {
  return (
    <View style={styles.section}>
      <AppText variant="cardTitle" role="heading">
        {title}
      </AppText>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

/** An initiative's problem and proposed solution. */
export function InitiativeText({ initiative }) {
  const { t } = useTranslation();

  return (
    <View style={styles.text}>
      <TextSection title={t('initiative.problem')} text={initiative.problem} />
      <TextSection title={t('initiative.solution')} text={initiative.solution} />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: 20, paddingVertical: SPACING.XS },
  section: { gap: SPACING.SM },
});
