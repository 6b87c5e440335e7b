import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { useStartLabel } from '../../hooks/useStartLabel';
import { useIsOnline } from '../../stores/connection';
import AppText from '../AppText';
import Button from '../Button';
import WrenMark from '../WrenMark';

export default function NewLabelCard({ isFirstLabel }) {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const { startLabel } = useStartLabel();
  const isOnline = useIsOnline();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText
            role="heading"
            aria-level={2}
            variant="page"
            color="onGradient"
            maxFontSizeMultiplier={1.4}
          >
            {isFirstLabel ? t('firstLabel.title') : t('hero.title')}
          </AppText>
          <AppText color="onGradient" maxFontSizeMultiplier={1.6}>
            {isFirstLabel ? t('firstLabel.message') : t('hero.message')}
          </AppText>
        </View>
        <WrenMark size={76} color="onGradient" />
      </View>
      <Button
        variant="onGradient"
        icon="plus"
        label={t('newLabel')}
        disabled={!isOnline}
        onPress={() => startLabel()}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: 20, borderRadius: RADIUS.sheet },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, gap: SPACING.xs },
});
