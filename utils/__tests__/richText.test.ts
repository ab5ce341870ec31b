import { normalizeLinkUrl, unwrapHtmlDocument } from '../richText';

it('unwraps the document of the editor to a fragment', () => {
  expect(unwrapHtmlDocument('<html>\n<p>Hi</p>\n</html>')).toBe('<p>Hi</p>');
});

it('unwraps a document without text to an empty string', () => {
  expect(unwrapHtmlDocument('<html><br><p>&nbsp;</p></html>')).toBe('');
});

it.each([
  [' example.com/spring ', 'https://example.com/spring'],
  ['http://example.com', 'http://example.com'],
  ['maya@example.com', 'mailto:maya@example.com'],
  ['javascript:alert(1)', null],
  ['spring group', null],
])('normalizes the link address "%s" to %s', (input, expected) => {
  expect(normalizeLinkUrl(input)).toBe(expected);
});
