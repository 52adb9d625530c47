import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/ApiError';
import { useAuthoredInitiatives } from '../../api/drafts';
import { getItems } from '../../api/pagination';
import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  Notice,
  QueryList,
} from '../../components';
import { useAreDraftsRestored, useDraftStore } from '../../stores/draftStore';
import { mergeDrafts } from './localDraft';
import { MyInitiativeCard } from './MyInitiativeCard';

const NO_DRAFTS = {};

/** The "My initiatives" segment of My activity. It is rendered only for a signed-in user. */
export function MyInitiativesList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The query refetches each time that the tab regains the focus.
  const listQuery = useAuthoredInitiatives({ subscribed: useIsFocused() });
  const areDraftsRestored = useAreDraftsRestored();
  const drafts = useDraftStore((state) => (areDraftsRestored ? state.drafts : NO_DRAFTS));
  const items = mergeDrafts(getItems(listQuery.data), Object.values(drafts));
  const hasItems = items.length > 0;
  const hasOnlyLocalItems = hasItems && listQuery.isError && listQuery.data === undefined;
  const openWizard = () => navigation.navigate('DraftWizard');

  return (
    <View style={styles.list}>
      <QueryList
        query={listQuery}
        items={items}
        renderItem={({ item }) => <MyInitiativeCard initiative={item} />}
        header={
          hasOnlyLocalItems ? (
            <Notice
              tone="warning"
              title={t('drafts.list.localOnly')}
              message={getErrorMessage(listQuery.error)}
            />
          ) : null
        }
        empty={
          <EmptyState
            icon="lightbulb-on-outline"
            title={t('drafts.list.emptyTitle')}
            message={t('drafts.list.emptyMessage')}
            action={{ label: t('drafts.list.start'), onPress: openWizard }}
          />
        }
        contentContainerStyle={hasItems && styles.content}
      />
      {hasItems && <FloatingButton icon="plus" label={t('drafts.newTitle')} onPress={openWizard} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
