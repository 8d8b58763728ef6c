import type {AiCapabilities} from '../aiCapabilities';

export function createNativeAiCapabilities(): AiCapabilities {
  return {} as AiCapabilities;
}
