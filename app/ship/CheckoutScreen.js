import { supportsQrCode } from '@parcelwren/rules/purchases';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CostBreakdown from '../../components/CostBreakdown';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import PayFooter from '../../components/payment/PayFooter';
import PaymentSection from '../../components/payment/PaymentSection';
import RowGroup from '../../components/RowGroup';
import QuoteView from '../../components/ship/QuoteView';
import ShipmentSummary from '../../components/ship/ShipmentSummary';
import StepScreen from '../../components/ship/StepScreen';
import SwitchRow from '../../components/SwitchRow';
import { useQuote } from '../../hooks/quotes';
import { useCheckout } from '../../hooks/useCheckout';
import { formatCalendarDate, formatService } from '../../utils/format';
import { formatDeliveryEstimate } from '../../utils/rates';

function LabelSummary({ shipment, rate, isQrCodeSelected, onQrCodeChange }) {
  const { t } = useTranslation('ship');
  const shipDate = t('options.shipsOn', { date: formatCalendarDate(shipment.ship_date) });
  return (
    <RowGroup>
      <ShipmentSummary shipment={shipment} />
      <ListRow
        icon="truck"
        title={formatService(rate.service)}
        subtitle={`${shipDate}\n${formatDeliveryEstimate(rate)}`}
      />
      {supportsQrCode(shipment) && (
        <SwitchRow
          title={t('checkout.qrSwitch')}
          subtitle={t('checkout.qrHint')}
          value={isQrCodeSelected}
          onValueChange={onQrCodeChange}
        />
      )}
    </RowGroup>
  );
}

export default function CheckoutScreen({ draft, navigation }) {
  const { t } = useTranslation('ship');
  const quote = useQuote(draft);
  const [isQrCodeSelected, setIsQrCodeSelected] = useState(false);
  const rate = quote.query.data?.rates.find(({ service }) => service === draft.service);
  const checkout = useCheckout({
    rateIds: [rate?.id],
    amountCents: rate?.amount_cents,
    labelFormat: isQrCodeSelected ? 'qr' : 'pdf',
    draftId: draft.id,
    onRatesChanged: quote.replaceRates,
  });

  return (
    <StepScreen draft={draft} footer={rate && <PayFooter checkout={checkout} />}>
      <QuoteView draft={draft} quote={quote}>
        {({ shipment }) =>
          rate ? (
            <>
              <LabelSummary
                shipment={shipment}
                rate={rate}
                isQrCodeSelected={isQrCodeSelected}
                onQrCodeChange={setIsQrCodeSelected}
              />
              <Card>
                <CostBreakdown rate={rate} />
              </Card>
              <PaymentSection checkout={checkout} />
            </>
          ) : (
            <EmptyState icon="truck" tone="warning" title={t('checkout.rateGoneTitle')}>
              <Button label={t('checkout.chooseRate')} onPress={() => navigation.popTo('Rates')} />
            </EmptyState>
          )
        }
      </QuoteView>
    </StepScreen>
  );
}
