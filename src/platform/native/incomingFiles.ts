import {Linking} from 'react-native';
import type {IncomingFiles} from '../incomingFiles';
import {receiveFile} from './documentPicker';
import {parseIncomingUrl} from './paths';

/** Linking reports "Open with" on both phones; MainActivity turns an Android share into one. */
export function createNativeIncomingFiles(): IncomingFiles {
  let isLaunchUrlRead = false;
  return {
    subscribe(onFile, onError) {
      async function receiveUrl(url: string | null): Promise<void> {
        if (url !== null && /^(file|content):/.test(url)) {
          const {uri, name} = parseIncomingUrl(url);
          onFile(await receiveFile(uri, name));
        }
      }

      if (!isLaunchUrlRead) {
        isLaunchUrlRead = true;
        Linking.getInitialURL().then(receiveUrl).catch(onError);
      }
      const subscription = Linking.addEventListener('url', ({url}) =>
        receiveUrl(url).catch(onError),
      );
      return () => subscription.remove();
    },
  };
}
