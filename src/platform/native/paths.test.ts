import {convertPathToUri, convertUriToPath, getUriFileName, resolvePath} from './paths';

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

test('takes the file name from a content URI', () => {
  expect(getUriFileName('content://documents/primary%3ADownload%2Fmarch%20.csv?x=1')).toBe(
    'march .csv',
  );
});
