import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { Button, ButtonRow, FieldError } from '../../components';
import { MAX_PHOTO_MEGABYTES } from '../../constants/news';
import { useServices } from '../../services/ServicesContext';
import { NewsCover } from './NewsCover';

/**
 * Shows the cover of `item`, and replaces it with one of the phone's photos.
 *
 * @param {object} props
 * @param {object} props.upload The mutation of `useUploadNewsImage`.
 * @param {(image: {image_id: string | null, image_url: string | null}) => void} props.onChange
 */
export function CoverField({ item, upload, onChange }) {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const [errorMessage, setErrorMessage] = useState(null);

  async function handleChoosePress() {
    setErrorMessage(null);
    try {
      const photo = await photoPicker.pickPhoto();
      if (photo?.byteCount > MAX_PHOTO_MEGABYTES * 1_000_000) {
        setErrorMessage(t('news.photoTooLarge', { limit: MAX_PHOTO_MEGABYTES }));
      } else if (photo) {
        onChange(await upload.mutateAsync(photo.file));
      }
    } catch (error) {
      setErrorMessage(error.fields?.image ?? getErrorMessage(error));
    }
  }

  return (
    <>
      <NewsCover item={item} />
      <ButtonRow>
        <Button
          variant="outline"
          compact
          icon="image-outline"
          label={t(item.image_id ? 'news.changePhoto' : 'news.choosePhoto')}
          loading={upload.isPending}
          onPress={handleChoosePress}
        />
        {item.image_id && (
          <Button
            variant="outline"
            compact
            label={t('news.removePhoto')}
            onPress={() => onChange({ image_id: null, image_url: null })}
          />
        )}
      </ButtonRow>
      <FieldError message={errorMessage} />
    </>
  );
}
