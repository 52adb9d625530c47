import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { useCachedSignature, useReceiptCheck } from '../../api/campaign';
import { useInitiative } from '../../api/initiatives';
import { useSigningStatus } from '../../api/signatures';
import {
  EmptyState,
  ListRow,
  Notice,
  OnlineButton,
  QueryFallback,
  RowGroup,
  Screen,
  SignedOutState,
} from '../../components';
import { useIsSignedIn } from '../../stores/sessionStore';
import { ReceiptCard } from './ReceiptCard';
import { ReceiptCheckResult } from './ReceiptCheckResult';
import { WithdrawalSection } from './WithdrawalSection';

function ReceiptExplanation() {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <ListRow
        icon="shield-check-outline"
        tone="success"
        title={t('receipt.provesTitle')}
        subtitle={t('receipt.proves')}
      />
      <ListRow
        icon="account-question-outline"
        tone="neutral"
        title={t('receipt.doesNotProveTitle')}
        subtitle={t('receipt.doesNotProve')}
      />
    </RowGroup>
  );
}

function Receipt({ initiative, signature }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const check = useReceiptCheck(initiative.id);

  function handleCheckPress() {
    // The outcome appears at the top of the screen.
    check.mutate(signature.receipt_code, {
      onSettled: () => scrollRef.current?.scrollTo({ y: 0 }),
    });
  }

  const footer = (
    <OnlineButton
      label={t(check.isSuccess ? 'receipt.checkAgain' : 'receipt.check')}
      note={t('receipt.checkNote')}
      loading={check.isPending}
      onPress={handleCheckPress}
    />
  );

  return (
    <Screen title={t('receipt.title')} footer={footer} scrollRef={scrollRef}>
      {check.isSuccess && <ReceiptCheckResult result={check.data} />}
      {check.isError && <Notice tone="error" message={getErrorMessage(check.error)} />}
      <ReceiptCard
        initiative={initiative}
        receiptCode={signature.receipt_code}
        signedAt={signature.signed_at}
      />
      <ReceiptExplanation />
      <WithdrawalSection initiative={initiative} />
    </Screen>
  );
}

function NoReceipt({ initiative }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRemoved = initiative.status === 'removed';

  return (
    <EmptyState
      icon={isRemoved ? 'eye-off-outline' : 'receipt-text-outline'}
      title={t(isRemoved ? 'initiative.removedTitle' : 'receipt.noneTitle')}
      message={t(isRemoved ? 'receipt.removedMessage' : 'receipt.noneMessage')}
      action={{
        label: t('receipt.openInitiative'),
        onPress: () => navigation.popTo('InitiativeDetail', { initiativeId: initiative.id }),
      }}
    />
  );
}

export function ReceiptScreen({ route }) {
  const { t } = useTranslation();
  const { initiativeId } = route.params;
  const isSignedIn = useIsSignedIn();
  const initiativeQuery = useInitiative(initiativeId);
  const statusQuery = useSigningStatus(initiativeId);
  // The Signed list holds the whole receipt, so it opens at once from there, and offline.
  const cachedSignature = useCachedSignature(initiativeId);
  const initiative = initiativeQuery.data ?? cachedSignature;
  const signature = statusQuery.data ?? cachedSignature;
  const renderInScreen = (content) => <Screen title={t('receipt.title')}>{content}</Screen>;

  if (!isSignedIn) {
    return renderInScreen(<SignedOutState />);
  }
  if (!initiative || !signature) {
    return renderInScreen(<QueryFallback query={initiative ? statusQuery : initiativeQuery} />);
  }
  if (!signature.receipt_code || initiative.status === 'removed') {
    return renderInScreen(<NoReceipt initiative={initiative} />);
  }
  return <Receipt key={signature.receipt_code} initiative={initiative} signature={signature} />;
}
