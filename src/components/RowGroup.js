import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';

/** A small heading above a card or a group of fields. */
export function SectionLabel({ children }) {
  return (
    <AppText variant="captionStrong" color="textSecondary" role="heading" style={styles.label}>
      {children}
    </AppText>
  );
}

/** A card of rows with a divider between them, under an optional `title`. */
export function RowGroup({ title, children }) {
  return (
    <View style={styles.group}>
      {title && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.SM },
  label: { marginTop: SPACING.XS, marginHorizontal: SPACING.XS },
  card: { gap: 0, paddingVertical: 0 },
});
