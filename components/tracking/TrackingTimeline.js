import { findDecidingScan } from '@parcelwren/rules/labelStatus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../Button';
import SectionCard from '../SectionCard';
import DeliveryOutlook from './DeliveryOutlook';
import TimelineEvent from './TimelineEvent';

const COLLAPSED_EVENT_COUNT = 3;

/** A label's events, newest first, ending with its purchase. */
export default function TrackingTimeline({ label }) {
  const { t } = useTranslation('tracking');
  const [isExpanded, setIsExpanded] = useState(false);
  const purchaseEvent = {
    id: label.id,
    description: t('timeline.labelCreated'),
    status: 'ready',
    occurred_at: label.created_at,
  };
  const events = [...label.events, purchaseEvent];
  const currentEvent = findDecidingScan(label.events) ?? purchaseEvent;
  // A button that hid a single event would take as much room as that event.
  const isCollapsible = events.length > COLLAPSED_EVENT_COUNT + 1;
  const visibleEvents =
    isCollapsible && !isExpanded ? events.slice(0, COLLAPSED_EVENT_COUNT) : events;

  return (
    <SectionCard icon="navigation" title={t('timeline.title')}>
      <DeliveryOutlook label={label} />
      <View role="list">
        {visibleEvents.map((event, index) => (
          <TimelineEvent
            key={event.id}
            event={event}
            isCurrent={event === currentEvent}
            isFirst={index === 0}
            isLast={index === visibleEvents.length - 1}
          />
        ))}
      </View>
      {isCollapsible && (
        <Button
          compact
          variant="text"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={
            isExpanded ? t('timeline.showFewer') : t('timeline.showAll', { count: events.length })
          }
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </SectionCard>
  );
}
