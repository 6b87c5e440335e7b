import { formatAddressLines } from '@parcelwren/rules/addressText';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../locales';
import Button from '../Button';
import Columns from '../Columns';
import FieldMessage from '../FieldMessage';
import Notice from '../Notice';

/** Shows the whole pasted address at once, since its fields do not fit on one screen. */
export default function PasteNotice({ paste, address }) {
  const { t } = useTranslation('address');
  if (paste.error)
    return <Notice tone="warning" icon="clipboard" message={describeError(paste.error)} />;
  if (!paste.awaitsConfirmation) return null;

  const lines = [...formatAddressLines(address), address.phone, address.email].filter(Boolean);
  const count = paste.uncertainFields.length;
  return (
    <>
      <Notice tone="warning" icon="clipboard" title={t('paste.title')} message={lines.join('\n')} />
      <FieldMessage warning={count > 0 && t('paste.uncertainMessage', { count })} />
      <Columns minWidth={110}>
        <Button
          compact
          variant="secondary"
          icon="rotate-ccw"
          label={t('paste.undo')}
          onPress={paste.undoPaste}
        />
        <Button
          compact
          variant="secondary"
          icon="check"
          label={t('paste.confirm')}
          onPress={paste.confirmPaste}
        />
      </Columns>
    </>
  );
}
