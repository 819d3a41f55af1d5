import {
  handleCameraError,
  handleLibraryError,
  listPendingUris,
  toPickResult,
} from './image-pick-result';

const PICKED_RESULT = {
  canceled: false,
  assets: [
    { type: 'image', uri: 'file:///b.jpg' },
    { type: 'image', uri: 'file:///a.jpg' },
  ],
};

const CANCELLED_RESULT = { canceled: true, assets: null };

function buildNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

it('returns the images in the order of selection', () => {
  expect(toPickResult(PICKED_RESULT)).toEqual({
    outcome: 'picked',
    uris: ['file:///b.jpg', 'file:///a.jpg'],
  });
});

it('reports a cancelled picker', () => {
  expect(toPickResult(CANCELLED_RESULT)).toEqual({ outcome: 'cancelled' });
});

it('never returns the user’s own file, which Android gives for an unknown media type', () => {
  const assets = [{ type: null, uri: 'content://media/1' }];

  expect(() => toPickResult({ canceled: false, assets })).toThrow('type=null');
});

it('reports a refused storage permission as a denied camera', () => {
  const error = buildNativeError('ERR_USER_REJECTED_PERMISSIONS');

  expect(handleCameraError(error)).toEqual({ outcome: 'denied' });
});

it('rethrows any other camera error', () => {
  const error = buildNativeError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT');

  expect(() => handleCameraError(error)).toThrow(error);
});

it('reports a library that does not open as denied', () => {
  const error = buildNativeError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT');

  expect(handleLibraryError(error)).toEqual({ outcome: 'denied' });
});

it.each(['ERR_FAILED_TO_READ_IMAGE', 'ERR_FAILED_TO_WRITE_FILE'])(
  'rethrows the library error %s',
  (code) => {
    expect(() => handleLibraryError(buildNativeError(code))).toThrow(code);
  },
);

it.each([
  ['picked', PICKED_RESULT, ['file:///b.jpg', 'file:///a.jpg']],
  ['cancelled', CANCELLED_RESULT, []],
  ['failed', { code: 'ERR_FAILED_TO_WRITE_FILE', message: '' }, []],
  ['absent', null, []],
])('lists the images of a pending result that is %s', (_, result, expectedUris) => {
  expect(listPendingUris(result)).toEqual(expectedUris);
});
