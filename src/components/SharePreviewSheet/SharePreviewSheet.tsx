import ShareIcon from 'lucide-react-native/icons/share';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { createTheme } from '../../constants/theme';
import { useDependencies } from '../../context/DependenciesContext';
import { ThemeContext } from '../../context/ThemeContext';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Button } from '../Button/Button';

const IMAGE_THEME = createTheme({
  isDark: false,
  fontScale: 1,
  isReducedMotion: true,
});

interface SharePreviewSheetProps {
  fileName: string;
  onClose: () => void;
  /** The content of the image. It always renders in the light theme at 100% text size. */
  children: ReactNode;
}

export function SharePreviewSheet({
  fileName,
  onClose,
  children,
}: SharePreviewSheetProps) {
  const { shareService } = useDependencies();
  const imageRef = useRef<View>(null);
  const handleShare = useAsyncHandler(async () => {
    await shareService.shareView(imageRef, fileName);
    onClose();
  });

  return (
    <BottomSheet
      title="This is all they’ll see"
      onClose={onClose}
      footer={<Button label="Share" icon={ShareIcon} onPress={handleShare} />}
    >
      <View
        ref={imageRef}
        testID="shared-image"
        collapsable={false}
        style={{ backgroundColor: IMAGE_THEME.colors.background }}
      >
        <ThemeContext value={IMAGE_THEME}>{children}</ThemeContext>
      </View>
    </BottomSheet>
  );
}
