import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useServices } from '../../contexts/services';
import { useIsOnline } from '../../stores/connection';
import AppText from '../AppText';
import Button from '../Button';
import WrapRow from '../WrapRow';

/** Restore, and the disclosures and links that both stores require on a subscription screen. */
export default function PlanTerms({ overview, offer, actions }) {
  const { t } = useTranslation('plans');
  const { links } = useServices();
  const isOnline = useIsOnline();
  const store = overview.plan === 'plus' ? overview.subscription.store : (offer.store ?? 'unknown');

  return (
    <View style={styles.container}>
      {offer.isAvailable && (
        <Button
          compact
          variant="secondary"
          icon="rotate-ccw"
          label={t('restore')}
          busy={actions.pendingAction === 'restore'}
          disabled={!isOnline || actions.pendingAction !== null}
          onPress={actions.restorePurchases}
        />
      )}
      <AppText variant="caption" color="secondaryText" style={styles.disclosure}>
        {t('disclosure', { store: t(`stores.${store}`) })}
      </AppText>
      <WrapRow style={styles.links}>
        <Button
          compact
          role="link"
          variant="text"
          label={t('terms')}
          onPress={() => links.openUrl(overview.terms_url)}
        />
        <Button
          compact
          role="link"
          variant="text"
          label={t('privacy')}
          onPress={() => links.openUrl(overview.privacy_url)}
        />
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  disclosure: { marginTop: SPACING.md, paddingHorizontal: SPACING.xs },
  links: { justifyContent: 'center' },
});
