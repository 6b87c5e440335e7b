import { isFlatRate } from '@parcelwren/rules/packages';
import { useTranslation } from 'react-i18next';
import RowGroup from '../../components/RowGroup';
import QuoteView from '../../components/ship/QuoteView';
import RateList from '../../components/ship/RateList';
import ShipmentOptions from '../../components/ship/ShipmentOptions';
import ShipmentSummary from '../../components/ship/ShipmentSummary';
import StepScreen from '../../components/ship/StepScreen';
import SwitchRow from '../../components/SwitchRow';
import { usePaymentMethods } from '../../hooks/paymentMethods';
import { useQuote } from '../../hooks/quotes';
import { updateDraft } from '../../stores/drafts';

export default function RatesScreen({ draft, navigation }) {
  const { t } = useTranslation('ship');
  const quote = useQuote(draft);
  const { shipment } = quote;
  // Loaded here so that Checkout opens complete.
  usePaymentMethods();

  const changeOptions = (changes) =>
    updateDraft(draft.id, { options: { ...draft.options, ...changes } });
  const choosePackaging = (packageType) =>
    updateDraft(draft.id, { package: { ...draft.package, package_type: packageType } });

  function chooseRate({ service }) {
    updateDraft(draft.id, { service });
    navigation.navigate('Checkout');
  }

  const canUseMediaMail =
    shipment &&
    !shipment.international &&
    !shipment.hazmat_category &&
    !isFlatRate(shipment.package_type);
  return (
    <StepScreen draft={draft}>
      {shipment && (
        <>
          <RowGroup>
            <ShipmentSummary shipment={shipment} />
          </RowGroup>
          <ShipmentOptions
            shipment={shipment}
            shipDates={quote.query.data?.ship_dates}
            onChange={changeOptions}
          />
        </>
      )}
      <QuoteView draft={draft} quote={quote}>
        {(data) => (
          <RateList quote={data} onChooseRate={chooseRate} onChoosePackaging={choosePackaging} />
        )}
      </QuoteView>
      {canUseMediaMail && (
        <RowGroup>
          <SwitchRow
            title={t('options.mediaMailSwitch')}
            subtitle={t('options.mediaMailHint')}
            value={draft.options.media_mail_eligible}
            onValueChange={(isEligible) => changeOptions({ media_mail_eligible: isEligible })}
          />
        </RowGroup>
      )}
    </StepScreen>
  );
}
