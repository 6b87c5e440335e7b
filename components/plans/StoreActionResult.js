import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeError } from '../../locales';
import ErrorNotice from '../ErrorNotice';
import Notice from '../Notice';

// An outcome shows only on its `plans`: a pending purchase can be approved while it is on screen.
const OUTCOMES = {
  purchased: { plans: ['plus'], tone: 'success' },
  restored: { plans: ['plus'], tone: 'success' },
  pending: { plans: ['free'], tone: 'info', icon: 'clock' },
  cancelled: { plans: ['free'], tone: 'neutral' },
  nothing_to_restore: { plans: ['free', 'plus'], tone: 'neutral' },
};

function OutcomeNotice({ outcome }) {
  const { t } = useTranslation('plans');
  const { tone, icon } = OUTCOMES[outcome];
  const message = t(`outcomes.${outcome}`);
  useAnnouncement(message);
  return <Notice tone={tone} icon={icon} message={message} />;
}

/** The result of the latest Subscribe or Restore. */
export default function StoreActionResult({ plan, actions: { outcome, error, hasUnsentReceipt } }) {
  if (hasUnsentReceipt) {
    return plan === 'free' && <Notice tone="warning" message={describeError(error)} />;
  }
  if (error) return <ErrorNotice error={error} />;
  if (!outcome || !OUTCOMES[outcome].plans.includes(plan)) return null;
  return <OutcomeNotice outcome={outcome} />;
}
