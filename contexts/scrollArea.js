import { createContext, useContext } from 'react';

export const ScrollAreaContext = createContext(null);

/** Returns `scrollToView(view)`, which moves a view to the top of the screen; null in a list screen. */
export function useScrollToView() {
  return useContext(ScrollAreaContext);
}
