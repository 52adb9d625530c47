import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { useConfig } from '../../api/platform';
import {
  AppText,
  Footnote,
  ListRow,
  ListSkeleton,
  Monogram,
  Notice,
  QueryContent,
  RowGroup,
  Screen,
} from '../../components';
import { BANK_COLORS } from '../../constants/colors';
import { useSettingsStore } from '../../stores/settingsStore';
import { useIsIdentifying, useStartIdentification } from './useIdentification';

const ESIGN_METHOD = 'esign';

function MethodRow({ method, ...rowProps }) {
  const { t } = useTranslation();
  const wasUsedLast = useSettingsStore((settings) => settings.lastIdentificationMethod === method);
  const name = t(`identificationMethod.${method}`);
  const isBank = method !== ESIGN_METHOD;
  const description = isBank ? null : t('identity.esignDescription');

  return (
    <ListRow
      title={name}
      subtitle={wasUsedLast ? t('identity.usedLastTime') : description}
      icon="shield-check"
      tone="info"
      leading={
        isBank ? <Monogram letters={name.slice(0, 2)} fill={BANK_COLORS[method]} /> : undefined
      }
      {...rowProps}
    />
  );
}

function MethodList({ methods, renderMethod }) {
  const { t } = useTranslation();
  const bankMethods = methods.filter((method) => method in BANK_COLORS);

  return (
    <>
      {methods.includes(ESIGN_METHOD) && (
        <RowGroup title={t('identity.esignSection')}>{renderMethod(ESIGN_METHOD)}</RowGroup>
      )}
      {bankMethods.length > 0 && (
        <RowGroup title={t('identity.bankSection')}>{bankMethods.map(renderMethod)}</RowGroup>
      )}
      <Footnote icon="lock-outline">{t('identity.privacyNote')}</Footnote>
    </>
  );
}

/** Params: `next`, the route `{name, params}` that replaces this screen on success. */
export function IdentifyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { next, errorMessage } = route.params ?? {};
  const isOnline = useIsOnline();
  const configQuery = useConfig();
  const identification = useStartIdentification(next);
  const isIdentifying = useIsIdentifying();
  const scrollRef = useRef(null);

  // The error is at the top, and on a small phone the last bank is reached by scrolling.
  useEffect(() => {
    if (errorMessage) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [errorMessage]);

  function handleMethodPress(method) {
    navigation.setParams({ errorMessage: undefined });
    identification.mutate(method);
  }

  function renderMethod(method) {
    const isLoading = isIdentifying && identification.variables === method;
    return (
      <MethodRow
        key={method}
        method={method}
        loading={isLoading}
        disabled={!isLoading && (isIdentifying || !isOnline)}
        onPress={() => handleMethodPress(method)}
      />
    );
  }

  return (
    <Screen title={t('identity.title')} leading="close" scrollRef={scrollRef}>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <AppText variant="title">{t('identity.heading')}</AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {t('identity.introduction')}
      </AppText>
      {!isOnline && configQuery.data && (
        <Notice tone="neutral" title={t('common.needsConnection')} />
      )}
      <QueryContent query={configQuery} skeleton={<ListSkeleton count={2} />}>
        {(config) => (
          <MethodList methods={config.identification_methods} renderMethod={renderMethod} />
        )}
      </QueryContent>
    </Screen>
  );
}
