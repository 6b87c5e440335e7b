import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import RecipientSearch from '../../components/address/RecipientSearch';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import { CARD_COLUMN, SPACING } from '../../constants/layout';
import { useIsOnline } from '../../stores/connection';

export default function RecipientsScreen({ navigation }) {
  const { t } = useTranslation('address');
  const isOnline = useIsOnline();
  const footer = (
    <Button
      icon="plus"
      label={t('recipients.add')}
      disabled={!isOnline}
      onPress={() => navigation.navigate('Recipient')}
    />
  );
  return (
    <Screen title={t('recipients.title')} scrolls={false} footer={footer}>
      <View style={styles.content}>
        <Card style={styles.card}>
          <RecipientSearch onPick={({ id }) => navigation.navigate('Recipient', { id })} />
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CARD_COLUMN, flex: 1 },
  card: { flexShrink: 1, gap: SPACING.sm, paddingBottom: SPACING.sm },
});
