import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { usePdfAction } from '../../hooks/labelFiles';
import { setPaper, usePaperStore } from '../../stores/paper';
import Button from '../Button';
import Columns from '../Columns';
import ErrorNotice from '../ErrorNotice';
import FieldMessage from '../FieldMessage';
import PaperPicker from './PaperPicker';

/** For a Screen's footer. Several `labelIds` are printed as one merged PDF. */
export default function PrintControls({ labelIds, printLabel, hasCustomsForm = false }) {
  const { t } = useTranslation('labels');
  const paper = usePaperStore((state) => state.paper);
  const pdfAction = usePdfAction(labelIds, paper);
  // expo-print opens the iOS print sheet with double-sided printing on.
  const risksDuplex =
    Platform.OS === 'ios' && paper === 'letter' && (labelIds.length > 1 || hasCustomsForm);

  function buildButtonProps(action) {
    return {
      busy: pdfAction.isPending && pdfAction.variables === action,
      disabled: pdfAction.isPending,
      onPress: () => pdfAction.mutate(action),
    };
  }

  return (
    <>
      <ErrorNotice error={pdfAction.error} />
      <FieldMessage warning={risksDuplex && t('print.oneSided')} />
      <PaperPicker value={paper} onChange={setPaper} />
      <Columns>
        <Button variant="tinted" label={t('print.share')} {...buildButtonProps('share')} />
        <Button icon="printer" label={printLabel} {...buildButtonProps('print')} />
      </Columns>
    </>
  );
}
