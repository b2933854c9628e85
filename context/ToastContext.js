import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast(message, action?)`, where `action` is `{ label, onPress }`. */
export const useToast = () => useContext(ToastContext);
