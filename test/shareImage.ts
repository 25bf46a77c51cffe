import { screen } from '@testing-library/react-native';
import { CharmImage } from '../src/components/CharmImage/CharmImage';
import { pressButton } from './userActions';

/** Shares through the preview sheet, and describes the view that `shareService` received. */
export async function shareImage(shareService) {
  let image;
  jest
    .spyOn(shareService, 'shareView')
    .mockImplementation(async (viewRef, fileName) => {
      const view = screen.UNSAFE_root.find(
        node => node.instance === viewRef.current,
      );
      image = {
        fileName,
        charmCount: view.findAllByType(CharmImage).length,
        texts: view
          .findAll(
            node =>
              typeof node.type === 'string' && /text|tspan/i.test(node.type),
          )
          .map(node => node.props.children),
      };
    });
  await pressButton('Share image');
  await pressButton('Share');
  return image;
}
