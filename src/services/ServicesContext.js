import { createContext, use } from 'react';

/** Holds the services that the entry point passes to `App`. */
export const ServicesContext = createContext(null);

/** Returns the services described in `createDeviceServices`. */
export function useServices() {
  return use(ServicesContext);
}
