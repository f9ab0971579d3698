import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { readAppConfig } from '../src/services/appConfig';
import type { AppServices } from '../src/services/AppServices';
import { createDeviceServices } from '../src/services/deviceServices';
import { createBrowserServices } from './browser/browserServices';
import { installPreviewStyles } from './browser/previewStyles';
import { TestLoginChooser } from './signIn/TestLoginChooser';
import { TestSignInService } from './signIn/TestSignInService';

if (Platform.OS === 'web') {
  installPreviewStyles();
}

const config = readAppConfig();
const signIn = new TestSignInService(config);

const services: AppServices = {
  ...createDeviceServices(config),
  ...(Platform.OS === 'web' ? createBrowserServices() : {}),
  signIn,
};

function DevApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <TestLoginChooser signIn={signIn} />
    </>
  );
}

registerRootComponent(DevApp);
