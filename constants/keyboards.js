import { Platform } from 'react-native';

/** For measurements. The iOS decimal pad has no space or slash for "1 1/2". */
export const MEASUREMENT_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad';
