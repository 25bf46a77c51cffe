import { ScrollView, type ScrollViewProps } from 'react-native';
import { screenContentStyles } from './Screen.styles';

export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        screenContentStyles.container,
        screenContentStyles.spaced,
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}
