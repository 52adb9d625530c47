import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import { ShareSheet } from './ShareSheet';

/** A header button that opens the `ShareSheet`. It is disabled while `initiative` is undefined. */
export function ShareButton({ initiative }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label={t('common.share')}
        disabled={!initiative}
        onPress={() => setIsSheetVisible(true)}
      />
      {initiative && (
        <ShareSheet
          initiative={initiative}
          visible={isSheetVisible}
          onDismiss={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
