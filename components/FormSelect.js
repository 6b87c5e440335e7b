import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import OptionSheet from './OptionSheet';
import Touchable from './Touchable';

/** The field `name` of a react-hook-form `form`, chosen from an OptionSheet. */
export default function FormSelect({ form, name, label, placeholder, options, warning }) {
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const selectedTitle = options.find((option) => option.value === value)?.title;
  const shownText = selectedTitle ?? placeholder;
  return (
    <FieldFrame label={label} error={fieldState.error?.message} warning={warning}>
      <Touchable
        aria-label={`${label}: ${shownText}`}
        style={styles.control}
        onPress={() => setIsOpen(true)}
      >
        <AppText variant="input" color={selectedTitle ? 'text' : 'secondaryText'}>
          {shownText}
        </AppText>
        <Icon name="chevron-down" color="secondaryText" />
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 48,
    padding: SPACING.md,
  },
});
