import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { AppRoot } from '@/components/app/AppRoot';
import { GuardRoot } from '@/components/app/GuardRoot';
import { registerBackgroundHandlers } from '@/device/background-handlers';
import { createDeviceServices } from '@/device/device-services';

const services = createDeviceServices();
const routes = require.context('./app');
const renderAppRoot = (): ReactElement => createElement(AppRoot, { services, routes });
const renderGuardRoot = (): ReactElement => createElement(GuardRoot, { services });

SplashScreen.preventAutoHideAsync().catch(services.system.logError);
registerBackgroundHandlers(services);
registerRootComponent(renderAppRoot);
AppRegistry.registerComponent('GuardRoot', () => renderGuardRoot);
