import type {AiCapabilities, KeyStore, NetworkStatus} from '../../../src/platform/aiCapabilities';
import {FakeLocalModel, createFakeLocalModel} from '../fakeLocalModel';
import {FakeRemoteCategoriser, createFakeRemoteCategoriser} from '../fakeRemoteCategoriser';

interface TestNetwork extends NetworkStatus {
  setOnline(isOnline: boolean): void;
}

export interface TestAiCapabilities extends AiCapabilities {
  /** It has no suggestion until a test sets its `answer`. */
  localModel: FakeLocalModel;
  network: TestNetwork;
  remoteCategoriser: FakeRemoteCategoriser;
}

function createTestKeyStore(): KeyStore {
  let storedSecret: string | null = null;
  return {
    readSecret: async () => storedSecret,
    async writeSecret(secret) {
      storedSecret = secret;
    },
    async removeSecret() {
      storedSecret = null;
    },
  };
}

function createTestNetwork(): TestNetwork {
  const listeners = new Set<() => void>();
  let isCurrentlyOnline = true;
  return {
    isOnline: async () => isCurrentlyOnline,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach(listener => listener());
    },
  };
}

export function createTestAiCapabilities(): TestAiCapabilities {
  return {
    keyStore: createTestKeyStore(),
    localModel: createFakeLocalModel(),
    network: createTestNetwork(),
    remoteCategoriser: createFakeRemoteCategoriser(),
  };
}
