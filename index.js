import {registerRootComponent} from 'expo';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import {App} from './App';
import {createNativePlatform} from './src/platform/native';

const platform = createNativePlatform();

function Root() {
  return <App platform={platform} initialMetrics={initialWindowMetrics} />;
}

registerRootComponent(Root);
