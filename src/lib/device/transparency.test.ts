import { getCenterRegion, hasAlphaChannel } from './transparency';

it.each([
  ['is opaque', 'UklGRiQAAABXRUJQVlA4IBgAAAAwAQCd', false],
  ['is opaque and has a colour profile', 'UklGRgYCAABXRUJQVlA4WAoAAAAgAAAA', false],
  ['is transparent', 'UklGRkgAAABXRUJQVlA4WAoAAAAQAAAA', true],
])('reads the header of a WebP image that %s', (_, headerBase64, expectedResult) => {
  expect(hasAlphaChannel(headerBase64)).toBe(expectedResult);
});

it.each([
  [600, 800, { originX: 150, originY: 200, width: 300, height: 400 }],
  [1, 3, { originX: 0, originY: 0, width: 1, height: 2 }],
])('takes whole pixels from the centre of a %i × %i image', (width, height, expectedRegion) => {
  expect(getCenterRegion({ width, height })).toEqual(expectedRegion);
});
