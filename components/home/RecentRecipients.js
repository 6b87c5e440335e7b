import { formatAddressee } from '@parcelwren/rules/addressText';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useRecentRecipients } from '../../hooks/recipients';
import { useStartLabel } from '../../hooks/useStartLabel';
import { useIsOnline } from '../../stores/connection';
import { getInitials } from '../../utils/initials';
import AppText from '../AppText';
import Button from '../Button';
import IconTile from '../IconTile';
import SectionTitle from '../SectionTitle';
import Touchable from '../Touchable';

const TILE_WIDTH = 76;

export default function RecentRecipients() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { startLabel } = useStartLabel();
  const isOnline = useIsOnline();
  const recipients = useRecentRecipients().data?.recipients ?? [];
  if (recipients.length === 0) return null;

  return (
    <>
      <SectionTitle
        title={t('recentRecipients')}
        action={
          <Button
            compact
            variant="text"
            label={t('savedRecipients')}
            onPress={() => navigation.navigate('Recipients')}
          />
        }
      />
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {recipients.map((recipient) => {
          const name = formatAddressee(recipient);
          return (
            <Touchable
              key={recipient.id}
              aria-label={t('shipTo', { name })}
              disabled={!isOnline}
              style={[styles.tile, { width: TILE_WIDTH * fontScale }]}
              onPress={() => startLabel({ to: recipient })}
            >
              <IconTile initials={getInitials(name)} size={54} />
              <AppText variant="caption" align="center" numberOfLines={3}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginBottom: -SPACING.sm },
  tiles: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  tile: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xs },
});
