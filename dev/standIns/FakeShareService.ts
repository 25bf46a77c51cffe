import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { ShareService } from '../../src/services/share/ShareService';

export class FakeShareService implements ShareService {
  readonly shares: { view: View; fileName: string }[] = [];

  async shareView(
    { current: view }: RefObject<View | null>,
    fileName: string,
  ): Promise<void> {
    if (!view) {
      throw new Error('viewRef is not attached to a view');
    }
    this.shares.push({ view, fileName });
  }
}
