import { useTranslation } from 'react-i18next';
import { RECEIPT_NOT_SENT_CODE } from '../../hooks/plan';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import ErrorNotice from '../ErrorNotice';
import Notice from '../Notice';

// An outcome shows only while the user has `plan`: a pending purchase can be approved on screen.
const OUTCOMES = {
  purchased: { plan: 'plus', tone: 'success' },
  restored: { plan: 'plus', tone: 'success' },
  pending: { plan: 'free', tone: 'info', icon: 'clock' },
  cancelled: { plan: 'free', tone: 'neutral' },
  nothing_to_restore: { tone: 'neutral' },
};

function OutcomeNotice({ outcome }) {
  const { t } = useTranslation('plans');
  const { tone, icon } = OUTCOMES[outcome];
  const message = t(`outcomes.${outcome}`);
  useAnnouncement(message);
  return <Notice tone={tone} icon={icon} message={message} />;
}

/** The result of the latest Subscribe or Restore. */
export default function StoreActionResult({ plan, outcome, error }) {
  if (error) {
    const hasRecovered = error.code === RECEIPT_NOT_SENT_CODE && plan === 'plus';
    return hasRecovered ? null : <ErrorNotice error={error} />;
  }
  const isCurrent = outcome && (OUTCOMES[outcome].plan ?? plan) === plan;
  return isCurrent ? <OutcomeNotice outcome={outcome} /> : null;
}
