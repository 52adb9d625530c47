import { StyleSheet } from 'react-native';

import { AppText, HeroCard } from '../../components';
import { SPACING } from '../../constants/theme';
import { formatMoney } from '../../utils/format';

/** A sum of money under its `label`, with a line of text as children. */
export function TotalCard({ label, amountCents, children }) {
  return (
    <HeroCard fill="black" accessible style={styles.card}>
      <AppText variant="label" color="onFillAccent">
        {label}
      </AppText>
      <AppText variant="display" color="onFill">
        {formatMoney(amountCents)}
      </AppText>
      <AppText variant="bodySmall" color="onFillSecondary">
        {children}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.XS },
});
