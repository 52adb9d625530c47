import { useTranslation } from 'react-i18next';

import { KeyValueRow, RowGroup } from '../../components';

/** The signer's name, their identification method, and the requirements that it proved. */
export function SignerSummary({ user, provenRequirements }) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <KeyValueRow label={t('signing.signer')} value={user.full_name} />
      <KeyValueRow
        label={t('signing.identifiedWith')}
        value={t(`identificationMethod.${user.id_method}`)}
      />
      {provenRequirements.map((name) => (
        <KeyValueRow
          key={name}
          label={t(`signing.requirements.${name}`)}
          icon="check-circle"
          value={t('signing.confirmed')}
        />
      ))}
    </RowGroup>
  );
}
