import { createContext, useContext } from 'react';

/** The services that the entry point hands in. See src/infrastructure/services/createServices.js. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
