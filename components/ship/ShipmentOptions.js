import { formatCents } from '@parcelwren/rules/money';
import { SIGNATURE_OPTIONS, supportsSignature } from '@parcelwren/rules/shipment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { formatCalendarDate } from '../../utils/format';
import Chip from '../Chip';
import OptionSheet from '../OptionSheet';
import WrapRow from '../WrapRow';
import InsuranceSheet from './InsuranceSheet';

/** Ship date, insurance and signature. `shipDates` is undefined while prices are loading. */
export default function ShipmentOptions({ shipment, shipDates, onChange }) {
  const { t } = useTranslation('ship', { keyPrefix: 'options' });
  const [openSheet, setOpenSheet] = useState(null);
  const [offeredDates, setOfferedDates] = useState([]);
  const closeSheet = () => setOpenSheet(null);
  const { ship_date: shipDate, insurance_cents: insuranceCents, signature } = shipment;
  const [today] = offeredDates;

  function openShipDates() {
    setOfferedDates(shipDates);
    setOpenSheet('shipDate');
  }

  return (
    <WrapRow style={styles.row}>
      <Chip
        icon="calendar"
        label={shipDate ? t('shipsOn', { date: formatCalendarDate(shipDate) }) : t('shipsToday')}
        disabled={!shipDates}
        onPress={openShipDates}
      />
      <Chip
        icon={insuranceCents > 0 ? 'shield' : 'plus'}
        label={
          insuranceCents > 0
            ? t('insured', { amount: formatCents(insuranceCents) })
            : t('insurance')
        }
        onPress={() => setOpenSheet('insurance')}
      />
      {supportsSignature(shipment.to) && (
        <Chip
          icon={signature === 'none' ? 'plus' : 'edit-3'}
          label={signature === 'none' ? t('signature') : t(`signatures.${signature}`)}
          onPress={() => setOpenSheet('signature')}
        />
      )}
      <OptionSheet
        visible={openSheet === 'shipDate'}
        title={t('shipDate')}
        options={offeredDates.map((value) => ({
          value,
          title: formatCalendarDate(value),
          subtitle: value === today && t('today'),
        }))}
        value={shipDate ?? today}
        onChange={(date) => onChange({ ship_date: date === today ? null : date })}
        onClose={closeSheet}
      />
      <InsuranceSheet
        visible={openSheet === 'insurance'}
        shipment={shipment}
        onChange={(cents) => onChange({ insurance_cents: cents })}
        onClose={closeSheet}
      />
      <OptionSheet
        visible={openSheet === 'signature'}
        title={t('signature')}
        options={SIGNATURE_OPTIONS.map((value) => ({
          value,
          title: t(`signatures.${value}`),
          subtitle: t(`signatureHints.${value}`),
        }))}
        value={signature}
        onChange={(value) => onChange({ signature: value })}
        onClose={closeSheet}
      />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -SPACING.xs, rowGap: 0 },
});
