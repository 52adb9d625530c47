import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useDonationSummary } from '../../api/donations';
import {
  Footnote,
  FormTextField,
  ListRow,
  Notice,
  OnlineButton,
  RowGroup,
  Screen,
  SegmentedControl,
} from '../../components';
import { DONATION_KINDS, MAX_AMOUNT_CENTS, MIN_AMOUNT_CENTS } from '../../constants/donations';
import { useScrollTarget } from '../../hooks/useScrollTarget';
import { useServices } from '../../services/ServicesContext';
import { startAttempt, useDonationStore } from '../../stores/donationStore';
import { useIsSignedIn } from '../../stores/sessionStore';
import { formatMoney } from '../../utils/format';
import { DonationHero } from './DonationHero';
import { formatDonationAmount, isRunningMonthly, readFormAmount } from './donationRules';
import { PresetAmounts } from './PresetAmounts';

function OutcomeNotice({ outcome }) {
  const { t } = useTranslation();

  return outcome.status === 'failed' ? (
    <Notice
      tone="error"
      title={t('donations.failedTitle')}
      message={[outcome.message, t('donations.notCharged')].filter(Boolean).join(' ')}
    />
  ) : (
    <Notice tone="warning" message={t('donations.outcome.unconfirmed')} />
  );
}

function RunningMonthlyNotice({ donation }) {
  const { t } = useTranslation();

  return (
    <Notice
      title={t('donations.alreadyMonthlyTitle', { amount: formatDonationAmount(donation) })}
      message={t('donations.alreadyMonthlyMessage')}
    />
  );
}

/** Donate's form: the kind and the amount, and the button that presents the payment sheet. */
export function CardDonationForm({ defaultValues, offersTransfer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const scrollRef = useRef(null);
  // On a small phone the amount's error and the outcome are below the fold.
  const amountTarget = useScrollTarget(scrollRef);
  const outcomeTarget = useScrollTarget(scrollRef);
  const isSignedIn = useIsSignedIn();
  const { isSheetOpen, outcome } = useDonationStore();
  const latestMonthly = useDonationSummary().data?.monthly;
  const { control, handleSubmit, setValue } = useForm({ defaultValues, mode: 'onTouched' });
  const values = useWatch({ control });

  const { amountCents } = readFormAmount(values);
  const isMonthly = values.kind === 'monthly';
  const needsIdentification = isMonthly && !isSignedIn;
  const runningMonthly = isRunningMonthly(latestMonthly) ? latestMonthly : null;
  const limits = { minimum: formatMoney(MIN_AMOUNT_CENTS), maximum: formatMoney(MAX_AMOUNT_CENTS) };

  function validateAmount(customAmount, formValues) {
    const { error } = readFormAmount({ ...formValues, customAmount });
    return error ? t(`donations.amountError.${error}`, limits) : true;
  }

  function handlePresetSelect(presetCents) {
    setValue('presetCents', presetCents);
    setValue('customAmount', '', { shouldValidate: true });
    Keyboard.dismiss();
  }

  function handleValidSubmit(formValues) {
    Keyboard.dismiss();
    if (needsIdentification) {
      navigation.navigate('Identify');
    } else {
      startAttempt(services, amountCents, formValues);
    }
  }

  function handleOutcomeLayout(event) {
    outcomeTarget.onLayout(event);
    outcomeTarget.scrollIntoView();
  }

  const donateLabel = amountCents
    ? t('donations.donateAmount', {
        amount: formatDonationAmount({ kind: values.kind, amount_cents: amountCents }),
      })
    : t('common.donate');
  const footer = (
    <OnlineButton
      label={needsIdentification ? t('common.identify') : donateLabel}
      note={t(needsIdentification ? 'donations.identifyNote' : 'donations.cardNote')}
      noteIcon={needsIdentification ? undefined : 'lock-outline'}
      loading={isSheetOpen}
      disabled={isMonthly && Boolean(runningMonthly)}
      onPress={() => handleSubmit(handleValidSubmit, amountTarget.scrollIntoView)()}
    />
  );

  return (
    <Screen title={t('common.donate')} leading="close" footer={footer} scrollRef={scrollRef}>
      <DonationHero />
      <SegmentedControl
        options={DONATION_KINDS.map((value) => ({ value, label: t(`donations.kind.${value}`) }))}
        value={values.kind}
        onChange={(kind) => setValue('kind', kind)}
      />
      {isMonthly && runningMonthly && <RunningMonthlyNotice donation={runningMonthly} />}
      <PresetAmounts
        selectedCents={values.customAmount.trim() ? null : values.presetCents}
        onSelect={handlePresetSelect}
      />
      <View onLayout={amountTarget.onLayout}>
        <FormTextField
          control={control}
          name="customAmount"
          rules={{ validate: validateAmount }}
          label={t('donations.otherAmount')}
          placeholder={t('donations.otherAmountPlaceholder', limits)}
          inputMode="decimal"
          returnKeyType="done"
          autoComplete="off"
        />
      </View>
      {outcome && outcome.status !== 'cancelled' && (
        <View onLayout={handleOutcomeLayout}>
          <OutcomeNotice outcome={outcome} />
        </View>
      )}
      {isMonthly && !runningMonthly && (
        <Footnote icon="calendar-sync-outline">{t('donations.monthlyTerms')}</Footnote>
      )}
      {offersTransfer && (
        <RowGroup>
          <ListRow
            icon="bank-outline"
            title={t('donations.transfer.open')}
            onPress={() => navigation.navigate('BankTransfer', { amountCents })}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
