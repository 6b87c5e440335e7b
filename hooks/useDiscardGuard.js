import { useNavigation, usePreventRemove } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

/** Blocks back navigation while `form` has unsaved changes, until the user confirms or cancels. */
export function useDiscardGuard(form) {
  const navigation = useNavigation();
  const isNavigationAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);
  const values = useWatch({ control: form.control });

  usePreventRemove(!isEqual(values, form.formState.defaultValues), ({ data }) => {
    if (isNavigationAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isBlocked: blockedAction !== null,
    cancelDiscard: () => setBlockedAction(null),
    confirmDiscard: () => navigation.dispatch(blockedAction),
    allowNavigation() {
      isNavigationAllowed.current = true;
    },
  };
}
