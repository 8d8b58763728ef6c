// The key is stored together with its vendor, so that it can never be sent to another one.
import {business} from '../../database/schema';
import type {Database} from '../../database/database';
import type {KeyStore} from '../../platform/aiCapabilities';
import type {Provider, RemoteCategoriser} from '../../platform/remoteCategoriser';
import {loadBusiness} from '../settings/referenceData';

export const SAMPLE_PAYEE = 'Paper Co';
const SAMPLE_CATEGORY_NAMES = ['Office', 'Travel'];

/** Remote AI cannot be on without a key, as restored books or a new phone may ask for. */
export type RemoteAiSettings =
  {isEnabled: true; provider: Provider} | {isEnabled: false; provider: Provider | null};

export async function loadRemoteAiSettings(
  database: Database,
  keyStore: KeyStore,
): Promise<RemoteAiSettings> {
  const {remoteAiEnabled} = await database.read(loadBusiness);
  const secret = await keyStore.readSecret();
  const provider: Provider | null = secret === null ? null : JSON.parse(secret);
  return remoteAiEnabled && provider ? {isEnabled: true, provider} : {isEnabled: false, provider};
}

/** Removes the key, its vendor and its model name from the device. */
export function clearProviderKey(keyStore: KeyStore): Promise<void> {
  return keyStore.removeSecret();
}

export async function saveRemoteAiSettings(
  database: Database,
  keyStore: KeyStore,
  {isEnabled, provider}: RemoteAiSettings,
): Promise<void> {
  await database.write(async session => {
    await session.db.update(business).set({remoteAiEnabled: isEnabled});
    // A failure of the key store rolls the setting back.
    await (provider ? keyStore.writeSecret(JSON.stringify(provider)) : clearProviderKey(keyStore));
  });
}

/** Sends a sample that holds nothing from the books, and resolves whether the answer was usable. */
export async function checkProvider(
  remoteCategoriser: RemoteCategoriser,
  provider: Provider,
): Promise<boolean> {
  return (
    (await remoteCategoriser.categorise(SAMPLE_PAYEE, SAMPLE_CATEGORY_NAMES, provider)) !== null
  );
}
