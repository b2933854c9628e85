import { useCallback, useState } from 'react';
import { Snackbar } from 'react-native-paper';
import { TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../constants/layout.js';
import { ToastContext } from '../context/ToastContext.js';

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message, action) => setToast({ message, action }), []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.message}
          visible
          action={toast.action}
          duration={toast.action ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT}
          onDismiss={() => setToast(null)}
          wrapperStyle={{ bottom: TAB_BAR_HEIGHT + TAB_BAR_MARGIN }}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}
