import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { setUpBrowserPreview } from './browserPreview';
import { createDevServices } from './devServices';

const services =
  Platform.OS === 'web'
    ? setUpBrowserPreview()
    : createDevServices({
        store: process.env.EXPO_PUBLIC_STORE,
        premium: process.env.EXPO_PUBLIC_PREMIUM,
      });

registerRootComponent(() => createElement(App, { services }));
