import { formatCents } from '@parcelwren/rules/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import AppText from '../AppText';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 3;
const MONTH_FORMAT = new Intl.DateTimeFormat('en-US', { month: 'short', timeZone: 'UTC' });

/** "Jan" for "2027-01". */
function formatMonth(month) {
  return MONTH_FORMAT.format(new Date(`${month}-01T00:00:00Z`));
}

// Six columns cannot wrap, so large text shrinks to fit its column.
function ColumnLabel(props) {
  return <AppText variant="tab" numberOfLines={1} adjustsFontSizeToFit {...props} />;
}

export default function SavingsChart({ months }) {
  const { t } = useTranslation('plans');
  const { colors } = useTheme();
  const maxCents = Math.max(1, ...months.map(({ saved_cents }) => saved_cents));
  const figures = months.map(
    ({ month, saved_cents }) => `${formatMonth(month)} ${formatCents(saved_cents)}`,
  );

  function getBarStyle(savedCents) {
    return {
      height: Math.max(MIN_BAR_HEIGHT, (savedCents / maxCents) * MAX_BAR_HEIGHT),
      backgroundColor: savedCents > 0 ? colors.accent : colors.divider,
    };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('savings.chart', { figures: figures.join(', ') })}
      style={styles.chart}
    >
      {months.map(({ month, saved_cents }) => (
        <View key={month} style={styles.column}>
          {saved_cents > 0 && <ColumnLabel>{formatCents(saved_cents)}</ColumnLabel>}
          <View style={[styles.bar, getBarStyle(saved_cents)]} />
          <ColumnLabel color="secondaryText">{formatMonth(month)}</ColumnLabel>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', paddingTop: SPACING.xs },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: {
    width: '60%',
    maxWidth: 44,
    borderTopLeftRadius: RADIUS.small,
    borderTopRightRadius: RADIUS.small,
  },
});
