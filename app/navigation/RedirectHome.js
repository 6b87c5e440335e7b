import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Stands in for a screen whose subject no longer exists. */
export default function RedirectHome() {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.popTo('Home'), [navigation]));
  return null;
}
