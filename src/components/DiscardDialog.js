import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

/** Asks before the user leaves the screen while `isActive`. */
export function DiscardDialog({ isActive }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      title={t('discardDialog.title')}
      message={t('discardDialog.message')}
      confirmLabel={t('discardDialog.confirm')}
      cancelLabel={t('discardDialog.cancel')}
      destructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
