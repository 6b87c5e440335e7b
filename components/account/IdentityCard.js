import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { getInitials } from '../../utils/initials';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import IconTile from '../IconTile';
import WrapRow from '../WrapRow';

export default function IdentityCard({ user }) {
  const { t } = useTranslation('account');
  const isPlus = user.plan === 'plus';
  return (
    <Card style={styles.card}>
      <IconTile initials={getInitials(user.default_from_address?.name || user.email)} size={60} />
      <View style={styles.text}>
        <AppText variant="title">{user.email}</AppText>
        <WrapRow>
          <Badge
            icon={isPlus ? 'star' : 'check'}
            tone={isPlus ? 'accent' : 'neutral'}
            label={t(`plans.${user.plan}`)}
          />
        </WrapRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: SPACING.xs },
});
