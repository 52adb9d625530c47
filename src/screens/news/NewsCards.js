import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Chip, Touchable } from '../../components';
import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatDate } from '../../utils/format';
import { NewsCover } from './NewsCover';

function NewsHeadline({ item, variant }) {
  // Subscribes to language changes for `formatDate`.
  useTranslation();

  return (
    <View style={styles.headline}>
      <AppText variant="caption" color="textSecondary">
        {formatDate(item.published_at)}
      </AppText>
      <AppText variant={variant}>{item.title}</AppText>
    </View>
  );
}

/** The latest item of the news list, with a wide cover and a link to its initiative. */
export function LeadNewsCard({ item }) {
  const navigation = useNavigation();

  return (
    <Card style={styles.leadCard}>
      <Touchable
        onPress={() => navigation.navigate('NewsDetail', { newsId: item.id })}
        style={styles.leadContent}
      >
        <NewsCover item={item} />
        <NewsHeadline item={item} variant="title" />
      </Touchable>
      {item.initiative_id && (
        <Chip
          icon="link-variant"
          label={item.initiative_title}
          onPress={() =>
            navigation.navigate('InitiativeDetail', { initiativeId: item.initiative_id })
          }
        />
      )}
    </Card>
  );
}

/** A news item with a thumbnail. Pressing it opens the item. */
export const NewsCard = memo(function NewsCard({ item }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <Card
      onPress={() => navigation.navigate('NewsDetail', { newsId: item.id })}
      style={styles.card}
    >
      {!isLargeText && <NewsCover item={item} isThumbnail />}
      <NewsHeadline item={item} variant="cardTitle" />
    </Card>
  );
});

const styles = StyleSheet.create({
  leadCard: { gap: SPACING.XS, padding: SPACING.MD },
  leadContent: { gap: SPACING.MD },
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.MD },
  headline: { flexShrink: 1, gap: SPACING.XS },
});
