import { useContext, useEffect, useId } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ToastStateContext, useToast } from '../../context/ToastContext';
import { Toast } from './Toast';

/** Shows the current toast while this is the host that was mounted last. */
export function ToastHost({ style }: { style: StyleProp<ViewStyle> }) {
  const hostId = useId();
  const { registerHost } = useToast();
  const { toast, activeHostId } = useContext(ToastStateContext);

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  return toast && hostId === activeHostId ? (
    <Toast toast={toast} style={style} />
  ) : null;
}
