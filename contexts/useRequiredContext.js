import { useContext } from 'react';

export function useRequiredContext(context, providerName) {
  const value = useContext(context);
  if (value === null) throw new Error(`This hook requires an enclosing ${providerName}`);
  return value;
}
