import { useTranslation } from 'react-i18next';

import { formatDate, formatDeadline } from '../../utils/format';
import { Timeline } from '../Timeline';

const PENDING_KINDS_BY_STATUS = {
  collecting: ['threshold_reached', 'submitted', 'outcome'],
  threshold_reached: ['submitted', 'outcome'],
  submitted: ['outcome'],
};

const STOPPED_KINDS = ['declined', 'expired', 'removed'];

/**
 * An initiative's public events, followed by the steps still to come.
 *
 * @param {object} props
 * @param {{status: string, target_type: string, timeline: object[]}} props.initiative
 * @param {boolean} [props.compact] Omits the events' notes and the digest of the receipt list.
 */
export function InitiativeTimeline({ initiative, compact = false }) {
  const { t } = useTranslation();
  const getLabel = (kind) => t(`timeline.${kind}`, { context: initiative.target_type });
  const getNotes = ({ note, receipt_list_sha256: digest }) => ({
    note,
    footnote: digest && t('campaign.listDigest', { digest }),
  });

  const pastSteps = initiative.timeline.map((event) => ({
    label: getLabel(event.kind),
    // An expiry occurs at the exclusive deadline, and screens show the last signable day.
    detail:
      event.kind === 'expired' ? formatDeadline(event.occurred_at) : formatDate(event.occurred_at),
    ...(!compact && getNotes(event)),
    state: STOPPED_KINDS.includes(event.kind) ? 'stopped' : 'done',
  }));
  const pendingSteps = (PENDING_KINDS_BY_STATUS[initiative.status] ?? []).map((kind) => ({
    label: getLabel(kind),
    detail: t('timeline.awaited'),
    state: 'pending',
  }));

  return <Timeline steps={[...pastSteps, ...pendingSteps]} />;
}
