import { installNativeModules } from '../../../test/native/installNativeModules';

const DATA_URI = 'data:image/png;base64,AAAA';
// view-shot accepts a native view tag in place of a view.
const VIEW_REF = { current: 42 };

function loadService(platform) {
  const nativeViewShot = {
    captureRef: jest.fn(async (_viewTag, { result }) =>
      result === 'data-uri' ? DATA_URI : 'file:///cache/snapshot.png',
    ),
  };
  const nativeShare = {
    getConstants: () => ({}),
    isBase64File: async url => url.startsWith('data:'),
    open: jest.fn(async () => ({ success: true, message: '' })),
  };
  const { Platform } = installNativeModules(platform, {
    RNViewShot: nativeViewShot,
    RNShare: nativeShare,
    // The app has no storage permission.
    PermissionsAndroid: { checkPermission: async () => false },
  });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(24);
  const service = require('./nativeShareService').nativeShareService;
  return { service, nativeViewShot, nativeShare };
}

test('on Android, shares from internal storage under a name without extension', async () => {
  const { service, nativeShare } = loadService('android');

  await service.shareView(VIEW_REF, 'shelf');

  expect(nativeShare.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: DATA_URI,
      filename: 'shelf',
      useInternalStorage: true,
    }),
  );
});

test('on iOS, shares under a name with extension', async () => {
  const { service, nativeShare } = loadService('ios');

  await service.shareView(VIEW_REF, 'shelf');

  expect(nativeShare.open).toHaveBeenCalledWith(
    expect.objectContaining({ urls: [DATA_URI], filenames: ['shelf.png'] }),
  );
});

test('on iOS, captures with the strategy that supports tall views', async () => {
  const { service, nativeViewShot } = loadService('ios');

  await service.shareView(VIEW_REF, 'report');

  expect(nativeViewShot.captureRef).toHaveBeenCalledWith(
    42,
    expect.objectContaining({ useRenderInContext: true }),
  );
});

test('resolves when the user cancels', async () => {
  const { service, nativeShare } = loadService('ios');
  nativeShare.open.mockResolvedValue({ success: false, message: '' });

  await expect(service.shareView(VIEW_REF, 'shelf')).resolves.toBeUndefined();
});

test('rejects when the capture fails', async () => {
  const { service, nativeViewShot } = loadService('ios');
  nativeViewShot.captureRef.mockRejectedValue(new Error('No view found'));

  await expect(service.shareView(VIEW_REF, 'shelf')).rejects.toThrow(
    'No view found',
  );
});
