import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Replaces a screen whose draft, purchase attempt or label PDF no longer exists. */
export default function RedirectHome() {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.popTo('Home'), [navigation]));
  return null;
}
