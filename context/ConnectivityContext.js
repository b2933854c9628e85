import { createContext, useContext } from 'react';

export const IsOfflineContext = createContext(false);

export const useIsOffline = () => useContext(IsOfflineContext);
