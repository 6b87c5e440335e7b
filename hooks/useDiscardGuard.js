import { useNavigation, usePreventRemove } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

/** Holds back the back button and gesture while `form` has unsaved changes, so a sheet can ask. */
export function useDiscardGuard(form) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);
  const values = useWatch({ control: form.control });

  usePreventRemove(!isEqual(values, form.formState.defaultValues), ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isAsking: blockedAction !== null,
    stay: () => setBlockedAction(null),
    leave: () => navigation.dispatch(blockedAction),
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
