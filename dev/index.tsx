// The browser preview. `?books=demo` opens the demo books, and `?books=long` the demo books with
// long names and large amounts; without it, the books start empty.
import '@expo/metro-runtime';
import {registerRootComponent} from 'expo';
import {App} from '../App';
import {navigationRef} from '../src/navigation/navigationRef';
import {ensureDemoBooks} from './demo/ensureDemoBooks';
import {createBrowserPlatform} from './platform/browser';
import {loadFonts} from './preview/loadFonts';
import {isWideWindow, showPhoneFrame} from './preview/phoneFrame';

async function startPreview(): Promise<void> {
  const booksName = new URLSearchParams(location.search).get('books') ?? 'empty';
  const [platform] = await Promise.all([
    createBrowserPlatform(`ledgerwren-${booksName}`),
    loadFonts(),
  ]);
  if (booksName === 'demo' || booksName === 'long') {
    await ensureDemoBooks(platform, booksName);
  }
  // Browser tests open routes and replace stand-ins through this.
  Object.assign(window, {preview: {platform, navigationRef}});
  registerRootComponent(() => <App platform={platform} />);
}

if (isWideWindow()) {
  showPhoneFrame();
} else {
  startPreview();
}
