import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import AppText from './AppText';

const SLOW_AFTER_MS = 6000;

export default function LoadingState({ title, message, slowMessage, slowAction }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  const shownMessage = isSlow ? (slowMessage ?? t('slow')) : message;
  return (
    <View aria-live="polite" style={styles.container}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.accent} />
      {Boolean(title) && (
        <AppText variant="heading" align="center">
          {title}
        </AppText>
      )}
      {Boolean(shownMessage) && (
        <AppText color="secondaryText" align="center">
          {shownMessage}
        </AppText>
      )}
      {isSlow && slowAction}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
});
