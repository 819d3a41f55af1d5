import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/property';

import { getImageLayout } from './image-layout';

it.each([
  [
    'a portrait photograph',
    { width: 900, height: 1200 },
    { columnCount: 1, width: 600, height: 800 },
  ],
  [
    'a landscape photograph',
    { width: 1200, height: 900 },
    { columnCount: 1, width: 600, height: 450 },
  ],
  ['a phone screenshot', { width: 900, height: 1950 }, { columnCount: 1, width: 369, height: 800 }],
  ['a long e-receipt', { width: 720, height: 5333 }, { columnCount: 2, width: 212, height: 798 }],
])('lays out %s', (_description, image, expectedLayout) => {
  expect(getImageLayout(image)).toEqual(expectedLayout);
});

it('fits the whole of any image within one page', () => {
  const edgeArbitrary = fc.integer({ min: 100, max: 20_000 });

  fc.assert(
    fc.property(edgeArbitrary, edgeArbitrary, (width, height) => {
      const layout = getImageLayout({ width, height });

      expect(layout.width * layout.columnCount).toBeLessThanOrEqual(600);
      expect(layout.height).toBeLessThanOrEqual(800);
      expect(layout.height * layout.columnCount).toBeGreaterThanOrEqual(
        (layout.width * height) / width,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
