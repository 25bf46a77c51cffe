import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Animated, AppState } from 'react-native';
import { useDependencies } from '../../context/DependenciesContext';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useForegroundEffect } from '../../hooks/useForegroundListener';
import { useAppDispatch } from '../../redux/hooks';
import { partialTextChanged } from '../../redux/slices/captureSlice';
import { appendToDraft } from '../../redux/thunks/captureThunks';
import type { TranscriptionEndReason } from '../../services/speech/Transcriber';

export type DictationStatus = TranscriptionEndReason | 'listening';

export interface Dictation {
  status: DictationStatus;
  /** From 0 to 1. */
  audioLevel: Animated.Value;
  startListening: () => Promise<void>;
  stopListening: () => Promise<void>;
}

const LEVEL_ANIMATION_MS = 120;

export function useDictation(): Dictation {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { transcriber, permissionService, logError } = useDependencies();
  const handleError = useErrorHandler();
  const [status, setStatus] = useState<DictationStatus>('stopped');
  const [audioLevel] = useState(() => new Animated.Value(0));

  const startListening = useAsyncHandler(async () => {
    if ((await permissionService.requestSpeechPermission()) === 'denied') {
      setStatus('permissionDenied');
    } else if (navigation.isFocused()) {
      setStatus('listening');
      await transcriber.start({
        onPartialText: text => dispatch(partialTextChanged(text)),
        onFinalText: text => dispatch(appendToDraft(text)).catch(handleError),
        onAudioLevel: toValue =>
          Animated.timing(audioLevel, {
            toValue,
            duration: LEVEL_ANIMATION_MS,
            useNativeDriver: true,
          }).start(),
        onEnd: setStatus,
      });
    }
  });

  const stopListening = useCallback(
    () => transcriber.stop().catch(logError),
    [transcriber, logError],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        stopListening();
      }
    });
    return () => {
      subscription.remove();
      stopListening();
    };
  }, [stopListening]);

  // The permission can change in the phone's settings while this screen is open.
  const checkPermission = useCallback(() => {
    permissionService.checkSpeechPermission().then(permission => {
      if (permission === 'denied') {
        setStatus('permissionDenied');
      } else if (permission === 'granted') {
        setStatus(current =>
          current === 'permissionDenied' ? 'stopped' : current,
        );
      }
    }, logError);
  }, [permissionService, logError]);
  useForegroundEffect(checkPermission);

  return { status, audioLevel, startListening, stopListening };
}
