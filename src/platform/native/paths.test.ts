import {convertPathToUri, convertUriToPath, parseIncomingUrl, resolvePath} from './paths';

const roots = {data: '/data', cache: '/caches'};

test.each([
  ['books/1/books.sqlite', '/data/books/1/books.sqlite'],
  ['cache/exports/a.csv', '/caches/cache/exports/a.csv'],
])('resolves %s', (path, expected) => {
  expect(resolvePath(roots, path)).toBe(expected);
});

test.each(['/etc/hosts', 'books/../../secret'])('rejects the path %s', path => {
  expect(() => resolvePath(roots, path)).toThrow(RangeError);
});

test('a path with spaces, "%" and "#" survives conversion to a URI and back', () => {
  const path = '/Application Support/100% #1.pdf';

  expect(convertUriToPath(convertPathToUri(path))).toBe(path);
});

test('takes the name of an incoming file from the fragment', () => {
  expect(parseIncomingUrl('content://downloads/msf%3A12#March%20%231.csv')).toEqual({
    uri: 'content://downloads/msf%3A12',
    name: 'March #1.csv',
  });
});

test('takes the name from the path when the URL has no fragment', () => {
  const {name} = parseIncomingUrl('content://documents/primary%3ADownload%2Fmarch%20.csv?x=1');

  expect(name).toBe('march .csv');
});
