import type {AiCapabilities} from '../../../src/platform/aiCapabilities';

export function createBrowserAiCapabilities(): AiCapabilities {
  return {} as AiCapabilities;
}
