import { createContext, use, useCallback, useEffect, useState } from 'react';

import { Toast } from '../components/Toast';

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message, action) => setToast({ message, action }), []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

/**
 * An open `Sheet` covers the toast, so a sheet shows its errors in a `Notice` instead.
 *
 * @returns {(message: string, action?: { label: string, onPress: () => void }) => void}
 */
export function useShowToast() {
  return use(ToastContext);
}
