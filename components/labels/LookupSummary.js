import { formatTrackingNumber } from '@parcelwren/rules/trackingNumbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../AppText';
import Notice from '../Notice';

const COLLAPSED_NUMBER_COUNT = 5;

/** The outcome of a batch lookup, with the numbers that were not found. */
export default function LookupSummary({ results }) {
  const { t } = useTranslation('labels');
  const [isExpanded, setIsExpanded] = useState(false);
  const { labels, notFound, isLocal } = results;
  const count = notFound.length;
  const shownNumbers = isExpanded ? notFound : notFound.slice(0, COLLAPSED_NUMBER_COUNT);
  const expandAction = {
    label: t('lookup.showAll', { count }),
    onPress: () => setIsExpanded(true),
  };

  return (
    <>
      <AppText aria-live="polite" variant="strong">
        {t('lookup.found', { foundCount: labels.length, totalCount: labels.length + count })}
      </AppText>
      {count > 0 && (
        <Notice
          tone="warning"
          title={t(isLocal ? 'lookup.notSaved' : 'lookup.notFound', { count })}
          message={shownNumbers.map(formatTrackingNumber).join('\n')}
          action={shownNumbers.length < count ? expandAction : undefined}
        />
      )}
    </>
  );
}
