import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

const ServicesContext = createContext(null);

export function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** @returns {ReturnType<import('../services').createServices>} */
export function useServices() {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
