import { StyleSheet, View } from 'react-native';

import { AppText, Card, LeadingTile } from '../../components';

/** A short piece of writing guidance. */
export function TipCard({ title, message }) {
  return (
    <Card style={styles.card}>
      <LeadingTile icon="lightbulb-on-outline" tone="warning" />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  text: { flex: 1, gap: 2 },
});
