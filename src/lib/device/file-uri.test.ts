import { getParentUri, joinUri } from './file-uri';

it.each([
  ['receipts', 'file:///cache/receipts/a.jpg'],
  ['My backup (1)', 'file:///cache/My%20backup%20(1)/a.jpg'],
  ['backup[1]', 'file:///cache/backup%5B1%5D/a.jpg'],
  ['a|b^c', 'file:///cache/a%7Cb%5Ec/a.jpg'],
  ['{"a"}<`>', 'file:///cache/%7B%22a%22%7D%3C%60%3E/a.jpg'],
  ['100%#?', 'file:///cache/100%25%23%3F/a.jpg'],
  ['Mönchengladbach', 'file:///cache/M%C3%B6nchengladbach/a.jpg'],
])('joins the directory name %j as a valid URI', (directoryName, expectedUri) => {
  expect(joinUri('file:///cache/', [directoryName, 'a.jpg'])).toBe(expectedUri);
});

it('keeps the escapes in a parent URI', () => {
  expect(getParentUri('file:///cache/backup%5B1%5D/a.jpg')).toBe('file:///cache/backup%5B1%5D');
});
