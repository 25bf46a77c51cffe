import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ShareService {
  /**
   * Captures the view as a PNG and opens the share sheet. Cancelling is not an error.
   * The view must be visible and opaque, with `collapsable={false}`.
   * `fileName` has no extension.
   */
  shareView(viewRef: RefObject<View | null>, fileName: string): Promise<void>;
}
