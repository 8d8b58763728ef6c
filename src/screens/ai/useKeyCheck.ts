import {useState} from 'react';
import {Keyboard} from 'react-native';
import {usePlatform} from '../../context/PlatformContext';
import {Action, useAction} from '../../context/useAction';
import {Provider, RemoteCategoriserError} from '../../platform/remoteCategoriser';
import {checkProvider} from '../../services/ai/providerKey';
import {VENDORS} from '../../services/ai/remote/vendors';
import {describeRemoteProblem} from './aiText';

interface KeyCheck {
  provider: Provider;
  tone: 'success' | 'error';
  text: string;
}

/** Returns the action that sends a provider one sample request, and the outcome of the latest. */
export function useKeyCheck(): {check: Action<Provider>; keyCheck: KeyCheck | null} {
  const {remoteCategoriser} = usePlatform();
  const [keyCheck, setKeyCheck] = useState<KeyCheck | null>(null);

  async function requestOutcome(provider: Provider): Promise<Omit<KeyCheck, 'provider'>> {
    const {name} = VENDORS[provider.vendorId];
    try {
      return (await checkProvider(remoteCategoriser, provider))
        ? {tone: 'success', text: `The key works with ${name}.`}
        : {
            tone: 'error',
            text: `${name} took the key, but its answer was unusable. Try another model.`,
          };
    } catch (error) {
      const failure = error instanceof RemoteCategoriserError ? error.failure : 'unavailable';
      return {tone: 'error', text: describeRemoteProblem(failure, name)};
    }
  }

  const check = useAction(async (provider: Provider) => {
    Keyboard.dismiss();
    setKeyCheck(null);
    setKeyCheck({provider, ...(await requestOutcome(provider))});
  });
  return {check, keyCheck};
}
