import MicOffIcon from 'lucide-react-native/icons/mic-off';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { Notice } from '../../../components/Notice/Notice';
import { useDependencies } from '../../../context/DependenciesContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import type { DictationStatus } from '../useDictation';

const HINTS: Partial<Record<DictationStatus, string>> = {
  permissionDenied:
    'The microphone is off for Hitotsu. Typing works just the same.',
  unavailable:
    'This phone can’t turn speech into text by itself, and your voice never leaves it. Typing works just the same.',
  failed: 'I couldn’t keep listening. Your words so far are here.',
};

export function DictationHint({ status }: { status: DictationStatus }) {
  const { permissionService } = useDependencies();
  const openPhoneSettings = useAsyncHandler(() =>
    permissionService.openSettings(),
  );
  const hint = HINTS[status];
  useAnnouncement(hint);

  return hint ? (
    <View>
      <Notice icon={MicOffIcon} message={hint} />
      {status === 'permissionDenied' && (
        <Button
          label="Open phone settings"
          variant="text"
          isCompact
          onPress={openPhoneSettings}
        />
      )}
    </View>
  ) : null;
}
