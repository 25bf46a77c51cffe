import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { Dialog } from '../../../components/Dialog/Dialog';
import { ListRow } from '../../../components/ListRow/ListRow';
import { MAX_ITEMS_PER_CALL } from '../../../domain/cloud/cloudSorting';

interface ConsentDialogProps {
  onAnswer: (isGiven: boolean) => void;
  onClose: () => void;
}

export function ConsentDialog({ onAnswer, onClose }: ConsentDialogProps) {
  return (
    <Dialog
      character="catWrite"
      title="Sort in the cloud?"
      message={
        'Cloud AI can help me sort.\nNothing is sent unless you say yes.'
      }
      onClose={onClose}
      actions={
        <>
          <Button label="Allow cloud sorting" onPress={() => onAnswer(true)} />
          <Button
            label="Keep sorting on this phone"
            variant="tonal"
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      <View>
        <ListRow
          icon={CloudUploadIcon}
          tint="sky"
          title="What is sent"
          subtitle={`The text to sort (up to ${MAX_ITEMS_PER_CALL} items) and a random ID that counts your uses.`}
        />
        <ListRow
          icon={SmartphoneIcon}
          title="What isn’t sent"
          subtitle="Audio, saved tasks, history, bookmarks and your answers."
        />
        <ListRow
          icon={Undo2Icon}
          tint="lilac"
          title="You can change your mind"
          subtitle="Turn it off in Settings at any time."
        />
      </View>
    </Dialog>
  );
}
