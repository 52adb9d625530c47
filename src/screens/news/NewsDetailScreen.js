import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { useDeleteNewsItem, useNewsItem } from '../../api/news';
import { ConfirmDialog, IconButton, QueryContent, Screen } from '../../components';
import { useIsModerator } from '../../stores/sessionStore';
import { showSnackbar } from '../../stores/snackbarStore';
import { NewsArticle } from './NewsArticle';

function ModeratorActions({ newsId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteNewsItem(newsId);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDeleted() {
    navigation.goBack();
    showSnackbar(t('news.deleted'));
  }

  function handleDismiss() {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('NewsComposer', { newsId })}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('news.deleteTitle')}
        message={t('news.deleteMessage')}
        confirmLabel={t('news.deleteConfirm')}
        loading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: handleDeleted })}
        onDismiss={handleDismiss}
      />
    </>
  );
}

export function NewsDetailScreen({ navigation, route }) {
  const { newsId } = route.params;
  const itemQuery = useNewsItem(newsId);
  const isModerator = useIsModerator();

  return (
    <Screen
      actions={isModerator && itemQuery.isSuccess && <ModeratorActions newsId={newsId} />}
      onRefresh={itemQuery.refetch}
    >
      <QueryContent query={itemQuery}>
        {(item) => (
          <NewsArticle
            item={item}
            onInitiativePress={() =>
              navigation.navigate('InitiativeDetail', { initiativeId: item.initiative_id })
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
