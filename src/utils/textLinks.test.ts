import { splitLinks } from './textLinks';

it.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  [
    '(hoodpin://join/ABC234) or http://example.com',
    ['hoodpin://join/ABC234', 'http://example.com'],
  ],
  ['file:///photo.jpg and https://', []],
])('finds the links in %j', (text, expectedLinks) => {
  const links = splitLinks(text).filter(segment => segment.isLink);

  expect(links.map(link => link.text)).toEqual(expectedLinks);
});

it('keeps the text around a link', () => {
  const segments = splitLinks('See https://example.com, then reply');

  expect(segments.map(segment => segment.text)).toEqual([
    'See ',
    'https://example.com',
    ', then reply',
  ]);
});
