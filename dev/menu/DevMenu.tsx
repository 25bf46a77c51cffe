import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomSheet } from '../../src/components/BottomSheet/BottomSheet';
import { Chip } from '../../src/components/Chip/Chip';
import { Section } from '../../src/components/Section/Section';
import { Touchable } from '../../src/components/Touchable/Touchable';
import { useToast } from '../../src/context/ToastContext';
import { useAsyncHandler } from '../../src/hooks/useAsyncHandler';
import { useStyles } from '../../src/hooks/useStyles';
import { useAppDispatch } from '../../src/redux/hooks';
import type { AppDispatch } from '../../src/redux/store';
import { createDevMenuStyles } from './DevMenu.styles';

export interface DevCommand {
  label: string;
  /** A returned string is shown as a toast. */
  run: (dispatch: AppDispatch) => unknown;
}

export interface DevMenuSection {
  title: string;
  commands: DevCommand[];
}

/** Opened by the small handle in the top right corner. */
export function DevMenu({ sections }: { sections: DevMenuSection[] }) {
  const styles = useStyles(createDevMenuStyles);
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { showToast } = useToast();
  const [isOpen, setIsOpen] = useState(false);

  const runCommand = useAsyncHandler(async (command: DevCommand) => {
    const result = await command.run(dispatch);
    setIsOpen(false);
    if (typeof result === 'string') {
      showToast({ message: result });
    }
  });

  return (
    <>
      <Touchable
        aria-label="Dev menu"
        style={[styles.handle, { top: insets.top }]}
        onPress={() => setIsOpen(true)}
      >
        <View style={styles.handleMark} />
      </Touchable>
      {isOpen && (
        <BottomSheet title="Developer tools" onClose={() => setIsOpen(false)}>
          {sections.map(({ title, commands }) => (
            <Section key={title} title={title}>
              <View style={styles.commands}>
                {commands.map(command => (
                  <Chip
                    key={command.label}
                    label={command.label}
                    onPress={() => runCommand(command)}
                  />
                ))}
              </View>
            </Section>
          ))}
        </BottomSheet>
      )}
    </>
  );
}
