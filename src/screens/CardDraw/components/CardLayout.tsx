import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '../../../components/Screen/Screen';
import { ScreenScrollView } from '../../../components/Screen/ScreenScrollView';
import { ScreenHeader } from '../../../components/ScreenHeader/ScreenHeader';
import { useStyles } from '../../../hooks/useStyles';
import { createCardDrawStyles } from '../CardDrawScreen.styles';

/** The close button scrolls with the content, which lets the tanuki use the space beside it. */
export function CardLayout({
  footer,
  children,
}: PropsWithChildren<{ footer: ReactNode }>) {
  const styles = useStyles(createCardDrawStyles);

  return (
    <Screen footer={footer}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.closeButton}>
          <ScreenHeader navigationButton="close" />
        </View>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}
