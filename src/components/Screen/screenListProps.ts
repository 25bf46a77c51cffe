import { screenContentStyles } from './Screen.styles';

/** Spread these on the `FlatList` or `SectionList` inside a `Screen`. */
export const SCREEN_LIST_PROPS = {
  contentContainerStyle: screenContentStyles.container,
  // Section headers and footers count as items, so the default of 10 does not fill a screen.
  initialNumToRender: 16,
  keyboardShouldPersistTaps: 'handled',
  stickySectionHeadersEnabled: false,
} as const;
