import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import BarcodeScanner from '../../components/labels/BarcodeScanner';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useBarcodeDecoder } from '../../hooks/useBarcodeDecoder';
import { useCameraPermission } from '../../hooks/useCameraPermission';

export default function ScanScreen({ navigation }) {
  const { t } = useTranslation('labels', { keyPrefix: 'scan' });
  const { permission, requestPermission, openSettings } = useCameraPermission();
  const decoder = useBarcodeDecoder();

  function searchForNumber(trackingNumber) {
    navigation.popTo('Home', { screen: 'LabelsTab', params: { q: trackingNumber } });
  }

  if (permission && !permission.granted) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon="camera-off" title={t('permissionTitle')} message={t('permissionMessage')}>
          {permission.canAskAgain ? (
            <Button label={t('allow')} onPress={() => requestPermission()} />
          ) : (
            <Button label={t('openSettings')} onPress={() => openSettings()} />
          )}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen scrolls={false} title={t('title')}>
      {permission && (
        <QueryView query={decoder}>{() => <BarcodeScanner onScan={searchForNumber} />}</QueryView>
      )}
    </Screen>
  );
}
