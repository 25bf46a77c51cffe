import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import type { CharmDesign } from '../domain/charms/charm';

const TOAST_DURATION_MS = 6000;

export interface ToastContent {
  message: string;
  charm?: CharmDesign;
  /** Adds an Undo button. */
  onUndo?: () => Promise<unknown>;
}

interface ToastControls {
  showToast: (toast: ToastContent) => void;
  hideToast: () => void;
  /** Returns a function that unregisters the host. */
  registerHost: (hostId: string) => () => void;
}

interface ToastState {
  toast: ToastContent | null;
  /** The host that was mounted last: an open sheet, else the focused screen. */
  activeHostId?: string;
}

const ToastControlsContext = createContext<ToastControls | null>(null);
export const ToastStateContext = createContext<ToastState>({ toast: null });

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(
      toast.onUndo ? `${toast.message} Undo is available.` : toast.message,
    );
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: setToast,
      hideToast: () => setToast(null),
      registerHost: hostId => {
        setHostIds(ids => [hostId, ...ids]);
        return () => setHostIds(ids => ids.filter(id => id !== hostId));
      },
    }),
    [],
  );

  return (
    <ToastControlsContext value={controls}>
      <ToastStateContext value={{ toast, activeHostId: hostIds[0] }}>
        {children}
      </ToastStateContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  const controls = useContext(ToastControlsContext);
  if (!controls) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return controls;
}
