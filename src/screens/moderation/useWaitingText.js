import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { toRigaDate } from '../../utils/dates';

/** Returns "Waiting 2 days" for the calendar days in Riga since `waitingSince`. */
export function useWaitingText(waitingSince) {
  const { t } = useTranslation();
  const dayCount = dayjs(toRigaDate(useNow())).diff(toRigaDate(waitingSince), 'day');
  return dayCount > 0
    ? t('moderation.waitingDays', { count: dayCount })
    : t('moderation.waitingSinceToday');
}
