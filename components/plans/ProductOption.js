import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import WrapRow from '../WrapRow';

/** App Review requires the billed amount to be the most prominent figure. */
export default function ProductOption({ product, savingPercent, selected, onPress }) {
  const { t } = useTranslation('plans');
  const { colors } = useTheme();
  return (
    <Card
      role="radio"
      aria-checked={selected}
      style={[styles.option, { borderColor: selected ? colors.accent : colors.card }]}
      onPress={onPress}
    >
      <View style={styles.header}>
        <AppText variant="strong">{t(`products.${product.period}.name`)}</AppText>
        <Icon name={selected ? 'check-circle' : 'circle'} color={selected ? 'accent' : 'outline'} />
      </View>
      <AppText variant="page">{product.displayPrice}</AppText>
      <WrapRow>
        <AppText variant="caption" color="secondaryText">
          {t(`products.${product.period}.frequency`)}
        </AppText>
        {savingPercent > 0 && (
          <AppText variant="label" color="success">
            {t('products.saving', { percent: savingPercent })}
          </AppText>
        )}
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    gap: 2,
    paddingVertical: SPACING.md,
    paddingHorizontal: 14,
    borderWidth: 2,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
