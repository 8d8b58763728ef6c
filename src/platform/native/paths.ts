import {CACHE_DIRECTORY} from '../files';

export interface RootDirectories {
  /** The private directory that holds the books, and is excluded from cloud backups. */
  data: string;
  cache: string;
}

/** Converts a FileStore path to an absolute path. */
export function resolvePath(roots: RootDirectories, path: string): string {
  const segments = path.split('/');
  if (segments.some(segment => segment === '' || segment === '..')) {
    throw new RangeError(
      `path must be relative and stay inside the app's storage, received ${path}`,
    );
  }
  return `${segments[0] === CACHE_DIRECTORY ? roots.cache : roots.data}/${path}`;
}

export function convertPathToUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

/** Decodes a file URI, which react-native-fs does not do. A content URI or a path is unchanged. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/**
 * Splits the URL of an incoming file into its URI and its name. The name is the fragment, which
 * MainActivity adds, or else the last path segment without a document provider's prefix.
 */
export function parseIncomingUrl(url: string): {uri: string; name: string} {
  const [uri = '', fragment] = url.split('#');
  const [path = ''] = uri.split('?');
  const name = fragment
    ? decodeURIComponent(fragment)
    : decodeURIComponent(path).split(/[/:]/).pop();
  return {uri, name: name ?? ''};
}
