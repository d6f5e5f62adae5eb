import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { Root } from '@/Root';

import { createBrowserServices } from './browserServices';
import { createPhoneServices } from './phoneServices';
import { addBrowserStyles } from './standIns/browserStyles';

// A phone evaluates the browser's stand-ins too, so they must not use the DOM at import time.
const isBrowser = Platform.OS === 'web';
const services = isBrowser ? createBrowserServices() : createPhoneServices();
if (isBrowser) addBrowserStyles();

registerRootComponent(() => <Root services={services} />);
