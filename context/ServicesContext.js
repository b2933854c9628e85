import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns what the entry point handed in. docs/architecture.md lists each service. */
export const useServices = () => useContext(ServicesContext);
