import { useRef } from 'react';
import { View } from 'react-native';
import FormField from '../FormField';
import AddressSuggestions from './AddressSuggestions';

/** A FormField, followed by AddressSuggestions while it has `suggestionProps`. */
export default function SuggestingField({ suggestionProps, ...props }) {
  const anchorRef = useRef(null);
  return (
    <View ref={anchorRef} collapsable={false}>
      <FormField {...props} />
      {suggestionProps && <AddressSuggestions anchorRef={anchorRef} {...suggestionProps} />}
    </View>
  );
}
