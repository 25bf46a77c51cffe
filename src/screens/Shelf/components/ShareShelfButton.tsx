import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Button } from '../../../components/Button/Button';
import { Notice } from '../../../components/Notice/Notice';
import { SharePreviewSheet } from '../../../components/SharePreviewSheet/SharePreviewSheet';
import { useTheme } from '../../../context/ThemeContext';
import type { Charm } from '../../../domain/charms/charm';
import { ShelfImage } from './ShelfImage';

const PRIVACY_NOTE = 'Only charms are shared. No names or dates.';

export function ShareShelfButton({ charms }: { charms: Charm[] }) {
  const { isLargeText } = useTheme();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  return (
    <>
      {!isLargeText && (
        <Notice icon={EyeOffIcon} message={PRIVACY_NOTE} isCentered />
      )}
      <Button
        label="Share image"
        icon={ShareIcon}
        onPress={() => setIsPreviewOpen(true)}
      />
      {isPreviewOpen && (
        <SharePreviewSheet
          fileName="hitotsu-shelf"
          onClose={() => setIsPreviewOpen(false)}
        >
          <ShelfImage charms={charms} />
        </SharePreviewSheet>
      )}
    </>
  );
}
