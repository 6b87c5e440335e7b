import { formatAddressee } from '@parcelwren/rules/addressText';
import { hasDocument } from '@parcelwren/rules/labelStatus';
import { formatCents } from '@parcelwren/rules/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ExplanationRow from '../../components/ExplanationRow';
import LabelPreview from '../../components/labels/LabelPreview';
import PrintControls from '../../components/labels/PrintControls';
import TagsSheet from '../../components/labels/TagsSheet';
import TrackingNumber from '../../components/labels/TrackingNumber';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import NotificationPrompt from '../../components/tracking/NotificationPrompt';
import { useLabel } from '../../hooks/labels';
import { formatService } from '../../utils/format';
import RedirectHome from '../navigation/RedirectHome';

function ReadyLabel({ label, onOpenDetail }) {
  const { t } = useTranslation('ship', { keyPrefix: 'ready' });
  const [isEditingTags, setIsEditingTags] = useState(false);
  return (
    <>
      <Card>
        <ExplanationRow
          icon="check"
          tone="success"
          title={t('paid', { amount: formatCents(label.cost_cents) })}
          text={t('summary', {
            service: formatService(label.service),
            name: formatAddressee(label.shipment.to),
          })}
        />
        <TrackingNumber label={label} />
      </Card>
      <LabelPreview label={label} />
      <RowGroup>
        <ListRow
          icon="tag"
          title={label.tags.length > 0 ? t('editTags') : t('addTags')}
          subtitle={label.tags.join(', ')}
          onPress={() => setIsEditingTags(true)}
        />
        <ListRow icon="file-text" title={t('details')} onPress={onOpenDetail} />
      </RowGroup>
      <NotificationPrompt />
      <TagsSheet label={label} visible={isEditingTags} onClose={() => setIsEditingTags(false)} />
    </>
  );
}

export default function LabelReadyScreen({ navigation, route }) {
  const { t } = useTranslation('ship');
  const { id } = route.params;
  const labelQuery = useLabel(id);
  const label = labelQuery.data?.label;
  if (label && !hasDocument(label)) return <RedirectHome />;

  return (
    <Screen
      hideBack
      title={t('ready.title')}
      actions={
        <Button
          compact
          variant="text"
          label={t('common:done')}
          onPress={() => navigation.goBack()}
        />
      }
      footer={
        label && (
          <PrintControls
            labelIds={[id]}
            hasCustomsForm={Boolean(label.shipment.customs)}
            printLabel={t('ready.print')}
          />
        )
      }
    >
      <QueryView query={labelQuery}>
        {() => (
          <ReadyLabel
            label={label}
            onOpenDetail={() => navigation.navigate('LabelDetail', { id })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
