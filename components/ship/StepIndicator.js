import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { CONTENT_COLUMN, RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import AppText from '../AppText';
import Icon from '../Icon';

const MARKER_SIZE = 24;

function Step({ name, index, currentIndex, isLast }) {
  const { t } = useTranslation('ship');
  const { colors } = useTheme();
  const isDone = index < currentIndex;
  const isReached = index <= currentIndex;
  const getRailStyle = (isVisible, isFilled) => [
    styles.rail,
    isVisible && { backgroundColor: isFilled ? colors.accent : colors.divider },
  ];
  return (
    <View aria-hidden style={styles.step}>
      <View style={styles.markerRow}>
        <View style={getRailStyle(index > 0, isReached)} />
        <View
          style={[
            styles.marker,
            { backgroundColor: isReached ? colors.accent : colors.neutralTint },
          ]}
        >
          {isDone ? (
            <Icon name="check" size={14} color="onAccent" />
          ) : (
            <AppText
              variant="tab"
              color={isReached ? 'onAccent' : 'neutral'}
              maxFontSizeMultiplier={1}
            >
              {index + 1}
            </AppText>
          )}
        </View>
        <View style={getRailStyle(!isLast, isDone)} />
      </View>
      <AppText
        variant="tab"
        color={index === currentIndex ? 'accent' : 'secondaryText'}
        maxFontSizeMultiplier={1}
      >
        {t(`steps.${name}`)}
      </AppText>
    </View>
  );
}

export default function StepIndicator({ steps, currentStep }) {
  const { t } = useTranslation('ship');
  const { colors } = useTheme();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // The form and its suggestions need the room.
  if (isKeyboardVisible) return null;

  const currentIndex = steps.indexOf(currentStep);
  return (
    <View style={{ backgroundColor: colors.card }}>
      <View
        accessible
        role="img"
        aria-label={t('stepCount', { number: currentIndex + 1, count: steps.length })}
        style={styles.row}
      >
        {steps.map((name, index) => (
          <Step
            key={name}
            name={name}
            index={index}
            currentIndex={currentIndex}
            isLast={index === steps.length - 1}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  step: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  markerRow: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  rail: { flex: 1, height: 2 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
