import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { App } from '../src/App';
import { readAppConfig } from '../src/services/appConfig';
import type { AppServices } from '../src/services/AppServices';
import { createDeviceServices } from '../src/services/deviceServices';
import { createBrowserServices } from './browser/browserServices';
import { exposeNavigation } from './browser/exposeNavigation';
import { loadIconFont } from './browser/iconFont';
import { installPreviewStyles } from './browser/previewStyles';
import { TestLoginChooser } from './signIn/TestLoginChooser';
import { TestSignInService } from './signIn/TestSignInService';
import { FakeWatch } from './watch/FakeWatch';
import { FakeWatchPanel } from './watch/FakeWatchPanel';

if (Platform.OS === 'web') {
  void loadIconFont();
  installPreviewStyles();
  exposeNavigation();
}

const config = readAppConfig();
const signIn = new TestSignInService(config);
const fakeWatch = Platform.OS === 'web' ? new FakeWatch() : null;

const services: AppServices = {
  ...createDeviceServices(config),
  ...(Platform.OS === 'web' ? createBrowserServices() : {}),
  ...(fakeWatch && { watch: fakeWatch }),
  signIn,
};

function DevApp(): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <App services={services} />
      {fakeWatch && <FakeWatchPanel watch={fakeWatch} />}
      <TestLoginChooser signIn={signIn} />
    </View>
  );
}

registerRootComponent(DevApp);
