import { useTranslation } from 'react-i18next';
import PlanComparison from '../../components/plans/PlanComparison';
import PlanFooter from '../../components/plans/PlanFooter';
import PlanHero from '../../components/plans/PlanHero';
import PlanTerms from '../../components/plans/PlanTerms';
import ProductPicker from '../../components/plans/ProductPicker';
import SavingsEstimate from '../../components/plans/SavingsEstimate';
import SavingsSummary from '../../components/plans/SavingsSummary';
import ShippingNoticeSwitch from '../../components/plans/ShippingNoticeSwitch';
import SubscriptionNotice from '../../components/plans/SubscriptionNotice';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useOffer, usePlanOverview, useStoreActions } from '../../hooks/plan';

export default function PlansScreen({ navigation, route }) {
  const { t } = useTranslation('plans');
  const query = usePlanOverview();
  const offer = useOffer(query.data);
  const actions = useStoreActions({
    onSubscribed() {
      if (route.params?.returnTo && navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('title')}
      footer={query.data && <PlanFooter overview={query.data} offer={offer} actions={actions} />}
    >
      <QueryView query={query}>
        {(overview) => (
          <>
            <SubscriptionNotice overview={overview} />
            <PlanHero overview={overview} subscribedProduct={offer.subscribedProduct} />
            {overview.plan === 'plus' ? (
              <>
                <SavingsSummary overview={overview} product={offer.subscribedProduct} />
                <ShippingNoticeSwitch />
              </>
            ) : (
              <>
                <ProductPicker offer={offer} />
                <SavingsEstimate overview={overview} product={offer.selectedProduct} />
              </>
            )}
            <PlanComparison overview={overview} />
            <PlanTerms overview={overview} offer={offer} actions={actions} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
