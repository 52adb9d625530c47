import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { formatDate } from '../../utils/format';

/** The moderator's latest remark. It renders nothing unless the initiative is rejected. */
export function RemarkNotice({ initiative }) {
  const { t } = useTranslation();

  if (initiative.status !== 'rejected') {
    return null;
  }
  const rejection = initiative.review_history.at(-1);
  return (
    <Notice
      tone="warning"
      icon={null}
      title={t('drafts.remarkTitle', { date: formatDate(rejection.occurred_at) })}
      message={initiative.moderator_remark}
    />
  );
}
