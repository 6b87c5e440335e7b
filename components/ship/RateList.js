import { formatCents } from '@parcelwren/rules/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { translateMessage } from '../../locales';
import { formatService } from '../../utils/format';
import { findFastestRate } from '../../utils/rates';
import AppText from '../AppText';
import EmptyState from '../EmptyState';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Notice from '../Notice';
import RowGroup from '../RowGroup';
import SectionTitle from '../SectionTitle';
import Touchable from '../Touchable';
import RateCard from './RateCard';

function FlatRateOffer({ offer, onAccept }) {
  const { t } = useTranslation('ship');
  return (
    <Notice
      tone="success"
      icon="tag"
      title={t('rates.flatRateTitle', { saving: formatCents(offer.saving_cents) })}
      message={t('rates.flatRateMessage', {
        packaging: t(`common:packageTypes.${offer.package_type}`),
        amount: formatCents(offer.amount_cents),
        service: formatService(offer.service),
      })}
      action={{ label: t('rates.flatRateAction'), onPress: () => onAccept(offer.package_type) }}
    />
  );
}

function PlusHint({ savingCents }) {
  const { t } = useTranslation('ship');
  const navigation = useNavigation();
  return (
    <Touchable
      style={styles.plusHint}
      onPress={() => navigation.navigate('Plans', { returnTo: 'Rates' })}
    >
      <Icon name="star" size={14} color="secondaryText" />
      <AppText variant="caption" color="secondaryText">
        {t('rates.plusHint', { amount: formatCents(savingCents) })}
      </AppText>
      <Icon name="chevron-right" size={14} color="secondaryText" />
    </Touchable>
  );
}

function UnavailableServices({ services }) {
  const { t } = useTranslation('ship');
  return (
    <>
      <SectionTitle title={t('rates.unavailable')} />
      <RowGroup>
        {services.map(({ service, reason }) => (
          <ListRow
            key={service}
            icon="slash"
            tone="neutral"
            title={formatService(service)}
            subtitle={translateMessage(reason)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export default function RateList({ quote, onChooseRate, onChoosePackaging }) {
  const { t } = useTranslation('ship');
  const { rates } = quote;
  const fastestRate = findFastestRate(rates);
  return (
    <>
      {quote.flat_rate_offer && (
        <FlatRateOffer offer={quote.flat_rate_offer} onAccept={onChoosePackaging} />
      )}
      {rates.length === 0 && (
        <EmptyState
          icon="package"
          tone="warning"
          title={t('rates.noneTitle')}
          message={t('rates.noneMessage')}
        />
      )}
      {rates.map((rate, index) => (
        <RateCard
          key={rate.service}
          rate={rate}
          isCheapest={index === 0 && rates.length > 1}
          isFastest={rate === fastestRate}
          onPress={() => onChooseRate(rate)}
        />
      ))}
      {quote.plus_saving_cents > 0 && <PlusHint savingCents={quote.plus_saving_cents} />}
      {quote.unavailable_services.length > 0 && (
        <UnavailableServices services={quote.unavailable_services} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plusHint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginVertical: -SPACING.sm,
  },
});
