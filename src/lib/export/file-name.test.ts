import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/property';

import { buildFileName } from './file-name';

it.each([
  ['Mileage log 2026-27', 'Mileage-log-2026-27.pdf'],
  ['Pack <b>Ex</b> / "A"', 'Pack-b-Ex-b-A.pdf'],
  ['Pack ../../x', 'Pack-x.pdf'],
  ['Pack 100% [a|b] #1?', 'Pack-100-a-b-1.pdf'],
  ['Pack Tromsø Übung', 'Pack-Tromsø-Übung.pdf'],
  ['Pack ❄️', 'Pack.pdf'],
])('names %j as %j', (title, expectedName) => {
  expect(buildFileName(title, 'pdf')).toBe(expectedName);
});

it('truncates a title of four-byte letters to fit 255 bytes', () => {
  const fileName = buildFileName('𠮷'.repeat(100), 'pdf');

  expect(new TextEncoder().encode(fileName)).toHaveLength(244);
});

it('leaves no reserved character in any name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), (title) => {
      expect(buildFileName(`Pack ${title}`, 'zip')).toMatch(/^Pack(-[A-Za-z\d]+)*\.zip$/);
    }),
    PROPERTY_OPTIONS,
  );
});
