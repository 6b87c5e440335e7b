import { useTranslation } from 'react-i18next';
import { usePdfAction } from '../../hooks/labelFiles';
import { setPaper, usePaperStore } from '../../stores/paper';
import Button from '../Button';
import Columns from '../Columns';
import ErrorNotice from '../ErrorNotice';
import PaperPicker from './PaperPicker';

/** For a Screen's footer. Several `labelIds` are printed as one merged PDF. */
export default function PrintControls({ labelIds, printLabel }) {
  const { t } = useTranslation('labels');
  const paper = usePaperStore((state) => state.paper);
  const pdfAction = usePdfAction(labelIds, paper);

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
      <PaperPicker value={paper} onChange={setPaper} />
      <Columns>
        <Button variant="tinted" label={t('print.share')} {...buildButtonProps('share')} />
        <Button icon="printer" label={printLabel} {...buildButtonProps('print')} />
      </Columns>
    </>
  );
}
