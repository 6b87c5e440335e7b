import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** A tab's header has a large title on the background. An inner screen's has a back arrow on a bar. */
export default function ScreenHeader({ title, isTab, hideBack, actions }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasBack = !isTab && !hideBack;
  return (
    <View
      style={{ paddingTop: insets.top, backgroundColor: isTab ? colors.background : colors.card }}
    >
      <View style={[styles.row, !hasBack && styles.rowWithoutBack]}>
        {hasBack && (
          <IconButton icon="arrow-left" label={t('back')} onPress={() => navigation.goBack()} />
        )}
        <AppText
          role="heading"
          aria-level={1}
          variant={isTab ? 'page' : 'heading'}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 60,
    paddingHorizontal: SPACING.sm,
  },
  rowWithoutBack: { paddingLeft: SPACING.lg + SPACING.xs },
  title: { flex: 1 },
});
