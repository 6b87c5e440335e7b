import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import PlainInput from './PlainInput';

/** Takes TextInput's props too. `label` is also the placeholder unless one is given. */
export default function SearchBox({ label, value, onChangeText, style, ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const borderColor = focused ? colors.accent : colors.outline;
  return (
    <View style={[styles.box, { backgroundColor: colors.card, borderColor }, style]}>
      <Icon name="search" size={18} color="secondaryText" />
      <PlainInput
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        returnKeyType="search"
        value={value}
        style={styles.input}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="x"
          color="secondaryText"
          label={t('clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 120, paddingHorizontal: SPACING.sm },
});
