import {registerRootComponent} from 'expo';
import {useState} from 'react';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import {App} from './App';
import {createNativePlatform} from './src/platform/native';

/** Android mounts this again in the same runtime for a new activity, with its own file and locale. */
function Root() {
  const [platform] = useState(createNativePlatform);
  return <App platform={platform} initialMetrics={initialWindowMetrics} />;
}

registerRootComponent(Root);
