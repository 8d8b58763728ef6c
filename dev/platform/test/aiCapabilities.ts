import type {AiCapabilities} from '../../../src/platform/aiCapabilities';

export type TestAiCapabilities = AiCapabilities;

export function createTestAiCapabilities(): TestAiCapabilities {
  return {} as TestAiCapabilities;
}
