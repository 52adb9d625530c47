import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveNewsItem, useUploadNewsImage } from '../../api/news';
import { Button, DiscardDialog, FormFooter, Screen } from '../../components';
import { showSnackbar } from '../../stores/snackbarStore';
import { NewsArticle } from './NewsArticle';
import { NewsFields } from './NewsFields';

function SaveFooter({ item, isPublished, save }) {
  const { t } = useTranslation();
  const { id, title, body, image_id, initiative_id } = item;

  return (
    <FormFooter
      error={save.error}
      label={t(isPublished ? 'news.saveChanges' : 'news.publish')}
      note={t(isPublished ? 'news.editNote' : 'news.publishNote')}
      loading={save.isPending}
      onPress={() => save.mutate({ id, title, body, image_id, initiative_id })}
    />
  );
}

/** Edits `initialItem`, previews it, and saves it. It asks before discarding changes. */
export function NewsComposer({ initialItem, isPublished }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: initialItem });
  const item = useWatch({ control: form.control });
  const upload = useUploadNewsImage();
  const save = useSaveNewsItem({ isPublished });
  const [isPreviewing, setIsPreviewing] = useState(false);

  usePreventRemove(isPreviewing && !save.isSuccess, () => setIsPreviewing(false));

  useEffect(() => {
    if (save.isSuccess) {
      navigation.goBack();
      showSnackbar(t(isPublished ? 'news.saved' : 'news.published'));
    }
  }, [save.isSuccess, isPublished, navigation, t]);

  if (isPreviewing) {
    return (
      <Screen
        key="preview"
        title={t('news.preview')}
        footer={<SaveFooter item={item} isPublished={isPublished} save={save} />}
      >
        <NewsArticle item={item} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t(isPublished ? 'news.editTitle' : 'news.composeTitle')}
      leading="close"
      footer={
        <Button
          label={t('news.preview')}
          disabled={upload.isPending}
          onPress={form.handleSubmit(() => setIsPreviewing(true))}
        />
      }
    >
      <NewsFields form={form} item={item} upload={upload} />
      <DiscardDialog isActive={form.formState.isDirty && !save.isSuccess} />
    </Screen>
  );
}
