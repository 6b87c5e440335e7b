import { useTranslation } from 'react-i18next';
import LabelDetails from '../../components/labels/LabelDetails';
import PrintControls from '../../components/labels/PrintControls';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useLabel } from '../../hooks/labels';

export default function LabelDetailScreen({ route }) {
  const { t } = useTranslation('labels');
  const query = useLabel(route.params.id);
  const label = query.data?.label;
  const footer = label?.pdf_url && (
    <PrintControls
      labelIds={[label.id]}
      hasCustomsForm={Boolean(label.shipment.customs)}
      printLabel={t('print.reprint')}
    />
  );

  // A notification can change the id while this screen is open; the key resets unsaved edits.
  return (
    <Screen key={route.params.id} title={t('detail.title')} footer={footer}>
      <QueryView query={query}>{() => <LabelDetails label={label} />}</QueryView>
    </Screen>
  );
}
