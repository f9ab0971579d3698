import { loadDemoData } from '../dev/demo/loadDemoData';
import { TEST_LOGINS } from '../dev/signIn/testLogins';
import { startBackend } from '../dev/stack/backend';
import { createAppEnvironment, startExpo } from '../dev/stack/expo';
import { updateStandInAccounts } from '../dev/stack/oidcStandIn';
import { waitForSuccess, type RunningProcess } from '../dev/stack/processes';
import {
  getServicePort,
  getServiceUrl,
  LOOPBACK_HOST,
  readDevSettings,
  type StackSettings,
} from '../dev/stack/settings';
import { runScript } from './runScript';

function printAddresses(settings: StackSettings): void {
  console.log(`
  Browser preview   http://localhost:${getServicePort(settings, 'app')}
  API               ${getServiceUrl(settings, 'api')}
  OIDC stand-in     ${getServiceUrl(settings, 'oidc')}
  S3 stand-in       ${getServiceUrl(settings, 's3')}
  SMTP stand-in     prints each mail here
`);
}

function printTestLogins(): void {
  console.log('  Test logins, under "Sign in":');
  for (const { label, description } of TEST_LOGINS) {
    console.log(`  ${label.padEnd(18)}${description}`);
  }
  console.log();
}

function startBundler(settings: StackSettings): RunningProcess {
  const port = String(getServicePort(settings, 'app'));
  const hostOption = settings.host === LOOPBACK_HOST ? '--localhost' : '--lan';
  return startExpo(['start', '--port', port, hostOption, '--dev-client'], {
    env: {
      ...createAppEnvironment(getServiceUrl(settings, 'api'), getServiceUrl(settings, 'oidc')),
      REACT_NATIVE_PACKAGER_HOSTNAME: settings.host,
    },
  });
}

runScript(async () => {
  const settings = readDevSettings();
  const backend = await startBackend(settings);
  await updateStandInAccounts(settings);
  await loadDemoData(settings);
  printAddresses(settings);
  printTestLogins();
  const bundler = startBundler(settings);
  try {
    // Expo reads Ctrl-C as a key press and exits; this process receives no signal.
    await Promise.race([waitForSuccess(backend), waitForSuccess(bundler)]);
  } finally {
    await Promise.all([bundler.stop(), backend.stop()]);
  }
});
