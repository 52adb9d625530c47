import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { useRequestDeletion } from '../../api/profile';
import {
  AppText,
  Button,
  ConfirmDialog,
  OnlineButton,
  Screen,
  SignedOutState,
} from '../../components';
import { useCurrentUser } from '../../stores/sessionStore';
import { DeletionNotice } from './DeletionNotice';
import { ExplanationList } from './ExplanationList';

const DELETED_DATA = [
  { key: 'profile', icon: 'account-outline', tone: 'error' },
  { key: 'activity', icon: 'link-variant-off', tone: 'error' },
  { key: 'monthlyDonation', icon: 'heart-off-outline', tone: 'error' },
];

const KEPT_DATA = [
  { key: 'signatures', icon: 'draw-pen', tone: 'success' },
  { key: 'records', icon: 'file-document-outline', tone: 'success' },
];

export function DataDeletionScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const request = useRequestDeletion();
  const scrollRef = useRef(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    setIsConfirming(false);
    request.reset();
  }

  function showConfirmation() {
    closeDialog();
    scrollRef.current?.scrollTo({ y: 0 });
  }

  if (!user) {
    return (
      <Screen title={t('deletion.title')}>
        <SignedOutState />
      </Screen>
    );
  }

  const footer = user.deletion_due_at ? (
    <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  ) : (
    <OnlineButton
      variant="destructive"
      label={t('deletion.request')}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Screen title={t('deletion.title')} scrollRef={scrollRef} footer={footer}>
      {user.deletion_due_at ? (
        <DeletionNotice dueAt={user.deletion_due_at} />
      ) : (
        <AppText color="textSecondary">{t('deletion.introduction')}</AppText>
      )}
      <ExplanationList title={t('deletion.deleted')} keyPrefix="deletion" items={DELETED_DATA} />
      <ExplanationList title={t('deletion.kept')} keyPrefix="deletion" items={KEPT_DATA} />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        loading={request.isPending}
        error={request.error && getErrorMessage(request.error)}
        onConfirm={() => request.mutate(undefined, { onSuccess: showConfirmation })}
        onDismiss={closeDialog}
      />
    </Screen>
  );
}
