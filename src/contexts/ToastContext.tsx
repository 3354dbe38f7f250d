import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastContent } from '../components/Toast';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

type ShowToast = (content: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<ToastContent | null>(null);

  const showToast = useCallback<ShowToast>(nextContent => {
    // A copy, so that showing the same object again restarts the timer.
    setContent({ ...nextContent });
    AccessibilityInfo.announceForAccessibility(nextContent.message);
  }, []);

  useEffect(() => {
    if (!content) {
      return;
    }
    const timer = setTimeout(
      () => setContent(null),
      content.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ToastContext value={showToast}>
      {children}
      {content && <Toast {...content} onDismiss={() => setContent(null)} />}
    </ToastContext>
  );
}

/** Returns a stable function that shows and announces a toast, replacing the current one. */
export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
