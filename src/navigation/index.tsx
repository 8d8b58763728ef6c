import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ComponentType, ReactNode} from 'react';
import {useIsSetUp} from '../context/BusinessContext';
import {useColors, useIsDark} from '../theme';
import {IncomingFileRouter} from './IncomingFileRouter';
import {TabBar} from './TabBar';
import type {Feature} from './feature';
import {FEATURES, FIRST_RUN_SCREENS} from './features';
import {navigationRef} from './navigationRef';
import type {RootStackParamList, TabParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();
const TABS = FEATURES.flatMap(feature => feature.tab ?? []);

function MainTabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar tabs={TABS} {...props} />}>
      {TABS.map(({name, getComponent}) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}

function renderScreens(screens: Feature<RootStackParamList>['screens']): ReactNode {
  const entries = Object.entries(screens) as [keyof RootStackParamList, () => ComponentType][];
  return entries.map(([name, getComponent]) => (
    <Stack.Screen key={name} name={name} getComponent={getComponent} />
  ));
}

export function AppNavigator(): ReactNode {
  const isSetUp = useIsSetUp();
  const {background} = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      documentTitle={{enabled: false}}
      theme={{...baseTheme, colors: {...baseTheme.colors, background}}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {isSetUp && <Stack.Screen name="Tabs" component={MainTabs} />}
        {isSetUp
          ? FEATURES.map(feature => renderScreens(feature.screens))
          : renderScreens(FIRST_RUN_SCREENS)}
      </Stack.Navigator>
      <IncomingFileRouter />
      {isSetUp &&
        FEATURES.map(({BackgroundTask}, index) => BackgroundTask && <BackgroundTask key={index} />)}
    </NavigationContainer>
  );
}
