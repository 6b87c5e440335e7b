import { useFocusEffect } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import { useCompletedCount, usePurchaseResult } from '../../hooks/purchases';
import { translateMessage } from '../../locales';
import { removeDraft } from '../../stores/drafts';
import { getPurchaseAttempt, setPurchaseAttempt } from '../../stores/purchaseAttempt';
import RedirectHome from '../navigation/RedirectHome';

/** Going back would return to a Pay button while this payment is still running. */
function blockAndroidBack() {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
  return () => subscription.remove();
}

function PurchaseProgress({ attempt, onLeave }) {
  const { t } = useTranslation('ship', { keyPrefix: 'purchasing' });
  const completedCount = useCompletedCount(attempt);
  const count = attempt.request.rate_ids.length;

  useFocusEffect(blockAndroidBack);

  return (
    <LoadingState
      title={attempt.isBatch ? t('workingBatch', { completedCount, count }) : t('working')}
      message={t('message')}
      slowMessage={t('slow')}
      slowAction={<Button compact variant="tinted" label={t('leave')} onPress={onLeave} />}
    />
  );
}

function PurchaseStatus({ attempt, navigation }) {
  const { t } = useTranslation('ship', { keyPrefix: 'purchasing' });
  const { purchase, isSettled } = usePurchaseResult(attempt);
  const hasSucceeded = purchase?.status === 'succeeded';

  useEffect(() => {
    if (!isSettled) return;
    setPurchaseAttempt(null);
    if (!hasSucceeded) return;
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    // An order may turn out to have been bought in a batch already.
    const resultRoute =
      attempt.isBatch || purchase.labels.length > 1
        ? { name: 'BatchResult', params: { id: purchase.id } }
        : { name: 'LabelReady', params: { id: purchase.labels[0].id } };
    const [homeRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [homeRoute, resultRoute] });
    removeDraft(attempt.draftId);
  }, [isSettled, hasSucceeded, purchase, attempt, navigation]);

  function openMyLabels() {
    setPurchaseAttempt(null);
    navigation.popTo('Home', { screen: 'LabelsTab' });
  }

  if (!isSettled || hasSucceeded)
    return <PurchaseProgress attempt={attempt} onLeave={openMyLabels} />;
  return (
    <EmptyState
      icon="x-circle"
      tone="danger"
      title={t('failedTitle')}
      message={purchase ? translateMessage(purchase.failure.message) : t('notStarted')}
    >
      <Button label={t('goBack')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

export default function PurchasingScreen({ navigation }) {
  const { t } = useTranslation('ship');
  const [attempt] = useState(getPurchaseAttempt);
  if (!attempt) return <RedirectHome />;
  return (
    <Screen hideBack title={t('purchasing.title')}>
      <PurchaseStatus attempt={attempt} navigation={navigation} />
    </Screen>
  );
}
