import { useTranslation } from 'react-i18next';
import { describeError } from '../../locales';
import Button from '../Button';
import Columns from '../Columns';
import Notice from '../Notice';

/** @param {{paste: ReturnType<import('../../hooks/usePasteAddress').usePasteAddress>}} props */
export default function PasteNotice({ paste }) {
  const { t } = useTranslation('address');
  if (paste.error)
    return <Notice tone="warning" icon="clipboard" message={describeError(paste.error)} />;
  if (!paste.awaitsConfirmation) return null;

  const count = paste.uncertainFields.length;
  return (
    <>
      <Notice
        tone="warning"
        icon="clipboard"
        title={t('paste.title')}
        message={count > 0 ? t('paste.uncertainMessage', { count }) : t('paste.message')}
      />
      <Columns minWidth={110}>
        <Button
          compact
          variant="secondary"
          icon="rotate-ccw"
          label={t('paste.undo')}
          onPress={paste.undo}
        />
        <Button
          compact
          variant="secondary"
          icon="check"
          label={t('paste.confirm')}
          onPress={paste.confirm}
        />
      </Columns>
    </>
  );
}
