import {addNetworkStateListener, getNetworkStateAsync} from 'expo-network';
import {createLocalModel} from '../../services/ai/model/createLocalModel';
import type {AiCapabilities} from '../aiCapabilities';
import {nativeKeyStore} from './keyStore';

export function createNativeAiCapabilities(): AiCapabilities {
  // llama.rn and axios are evaluated on first use, which keeps them out of the app's start.
  return {
    keyStore: nativeKeyStore,
    localModel: createLocalModel(() => {
      const {loadLlamaRuntime}: typeof import('./llamaRuntime') = require('./llamaRuntime');
      return loadLlamaRuntime();
    }),
    network: {
      isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,
      subscribe(onChange) {
        const subscription = addNetworkStateListener(() => onChange());
        return () => subscription.remove();
      },
    },
    remoteCategoriser: {
      categorise(...parameters) {
        const http: typeof import('../../services/ai/remote/httpCategoriser') = require('../../services/ai/remote/httpCategoriser');
        return http.createHttpCategoriser().categorise(...parameters);
      },
    },
  };
}
