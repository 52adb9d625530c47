import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNewsList } from '../../api/news';
import { EmptyState, FLOATING_BUTTON_CLEARANCE, FloatingButton, QueryList } from '../../components';
import { useIsModerator } from '../../stores/sessionStore';
import { LeadNewsCard, NewsCard } from './NewsCards';

function renderNewsItem({ item, index }) {
  return index === 0 ? <LeadNewsCard item={item} /> : <NewsCard item={item} />;
}

export function NewsListScreen({ navigation }) {
  const { t } = useTranslation();
  const newsQuery = useNewsList();
  const isModerator = useIsModerator();

  return (
    <View style={styles.screen}>
      <QueryList
        query={newsQuery}
        renderItem={renderNewsItem}
        contentContainerStyle={isModerator && styles.listAboveButton}
        empty={
          <EmptyState
            icon="newspaper-variant-outline"
            title={t('news.emptyTitle')}
            message={t('news.emptyMessage')}
            action={{
              label: t('news.browseInitiatives'),
              onPress: () => navigation.navigate('Initiatives'),
            }}
          />
        }
      />
      {isModerator && (
        <FloatingButton
          icon="plus"
          label={t('news.compose')}
          onPress={() => navigation.navigate('NewsComposer')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  listAboveButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
