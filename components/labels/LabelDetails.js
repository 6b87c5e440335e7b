import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useScrollToView } from '../../contexts/scrollArea';
import SectionCard from '../SectionCard';
import TrackingTimeline from '../tracking/TrackingTimeline';
import AddressesCard from './AddressesCard';
import CostCard from './CostCard';
import CustomsCard from './CustomsCard';
import LabelActions from './LabelActions';
import LabelNotice from './LabelNotice';
import LabelPreview from './LabelPreview';
import LabelSummary from './LabelSummary';
import PackageCard from './PackageCard';
import TagsCard from './TagsCard';

export default function LabelDetails({ label }) {
  const { t } = useTranslation('labels');
  const scrollToView = useScrollToView();
  const summaryRef = useRef(null);
  const { shipment, status } = label;
  const isPurchased = label.tracking_number !== null;

  return (
    <>
      <View ref={summaryRef} collapsable={false}>
        <LabelSummary label={label} />
      </View>
      <LabelNotice label={label} />
      {status === 'ready' && label.label_broker_id !== null && (
        <SectionCard icon="smartphone" title={t('preview.qrTitle')}>
          <LabelPreview label={label} />
        </SectionCard>
      )}
      {isPurchased && <TrackingTimeline label={label} />}
      {isPurchased && <TagsCard label={label} />}
      {status !== 'purchasing' && (
        <LabelActions label={label} onRefundRequested={() => scrollToView(summaryRef.current)} />
      )}
      <AddressesCard shipment={shipment} />
      <PackageCard shipment={shipment} />
      {shipment.customs && <CustomsCard customs={shipment.customs} />}
      {isPurchased && <CostCard label={label} />}
    </>
  );
}
