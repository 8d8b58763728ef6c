import type {LocalModel} from './localModel';
import type {RemoteCategoriser} from './remoteCategoriser';

/** One secret, kept on this device only. It is not part of the books or of a backup. */
export interface KeyStore {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  removeSecret(): Promise<void>;
}

/** The system's view of the connection. Reading it sends nothing. */
export interface NetworkStatus {
  isOnline(): Promise<boolean>;
  /** Returns the function that ends the subscription. */
  subscribe(onChange: () => void): () => void;
}

export interface AiCapabilities {
  keyStore: KeyStore;
  localModel: LocalModel;
  network: NetworkStatus;
  remoteCategoriser: RemoteCategoriser;
}
