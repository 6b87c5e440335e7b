import { PAPER_SIZES } from '@parcelwren/rules/paper';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

export default function PaperPicker({ value, onChange }) {
  const { t } = useTranslation('labels');
  const { colors } = useTheme();
  const selectedColors = { backgroundColor: colors.accentTint, borderColor: colors.accent };

  return (
    <View
      role="radiogroup"
      aria-label={t('print.paper')}
      style={[styles.track, { backgroundColor: colors.panel }]}
    >
      {PAPER_SIZES.map((paper) => {
        const isSelected = paper === value;
        return (
          <Touchable
            key={paper}
            role="radio"
            aria-checked={isSelected}
            style={[styles.segment, isSelected ? selectedColors : { borderColor: colors.panel }]}
            onPress={() => onChange(paper)}
          >
            {isSelected && <Icon name="check" size={16} color="accent" />}
            <AppText
              variant="strong"
              color={isSelected ? 'accent' : 'secondaryText'}
              align="center"
            >
              {t(`print.papers.${paper}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.button },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
});
