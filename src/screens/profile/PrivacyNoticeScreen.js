import { useTranslation } from 'react-i18next';

import { useConfig } from '../../api/platform';
import { QueryContent, Screen } from '../../components';
import { ExplanationList } from './ExplanationList';

/** The notice depends on the server: whether it keeps sealed personal codes, and who operates it. */
function listSections(config) {
  const codeKey = config.stores_sealed_personal_codes ? 'sealedCode' : 'hashedCode';
  const contact = config.privacy_contact;

  return [
    { key: 'stored', icon: 'account-outline', tone: 'info' },
    { key: codeKey, icon: 'lock-outline', tone: 'success' },
    { key: 'signatures', icon: 'draw-pen', tone: 'accent' },
    { key: 'donations', icon: 'credit-card-outline', tone: 'warning' },
    { key: 'notifications', icon: 'bell-outline', tone: 'info' },
    { key: 'rights', icon: 'scale-balance', tone: 'success' },
    contact && { key: 'contact', icon: 'email-outline', tone: 'neutral', values: { contact } },
  ].filter(Boolean);
}

export function PrivacyNoticeScreen() {
  const { t } = useTranslation();
  const configQuery = useConfig();

  return (
    <Screen title={t('privacyNotice.title')}>
      <QueryContent query={configQuery}>
        {(config) => <ExplanationList keyPrefix="privacyNotice" items={listSections(config)} />}
      </QueryContent>
    </Screen>
  );
}
