import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { formatDate } from '../../utils/format';

/** The final state of the Sign button. */
export function SignedButton({ signedAt }) {
  const { t } = useTranslation();

  return (
    <Button
      variant="success"
      icon="check-circle"
      label={t('signing.signedOn', { date: formatDate(signedAt) })}
      disabled
    />
  );
}
