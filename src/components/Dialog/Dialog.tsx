import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../AppText/AppText';
import type { CharacterPose } from '../CharacterIllustration/characterArtwork';
import { CharacterIllustration } from '../CharacterIllustration/CharacterIllustration';
import { ModalLayer } from '../ModalLayer/ModalLayer';
import { dialogStyles } from './Dialog.styles';

interface DialogProps {
  title: string;
  message: string;
  character?: CharacterPose;
  /** Buttons, stacked from the top. */
  actions: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

/** Open while it is mounted. */
export function Dialog({
  title,
  message,
  character,
  actions,
  onClose,
  children,
}: DialogProps) {
  const insets = useSafeAreaInsets();

  return (
    <ModalLayer
      label={title}
      position="center"
      panelStyle={[dialogStyles.dialog, { marginBottom: insets.bottom + 12 }]}
      onClose={onClose}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={dialogStyles.content}
      >
        <View style={dialogStyles.introduction}>
          {character && (
            <CharacterIllustration
              pose={character}
              size={104}
              circleColor="primaryContainer"
            />
          )}
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        </View>
        {children}
        <View style={dialogStyles.actions}>{actions}</View>
      </ScrollView>
    </ModalLayer>
  );
}
