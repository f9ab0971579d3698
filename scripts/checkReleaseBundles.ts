import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { runScript } from './runScript';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const APP_MODULE_PATH = '/src/App.tsx';
const DEV_MODULE_PATTERN = /^\/(dev|e2e|bench|scripts|src\/testing)\//;

/** Returns the module paths in the source maps that `expo export --source-maps` wrote. */
async function listBundledModules(platform: string): Promise<string[]> {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const fileNames = await readdir(directory);
  const modulePaths: string[] = [];
  for (const fileName of fileNames.filter((name) => name.endsWith('.map'))) {
    const json = await readFile(path.join(directory, fileName), 'utf8');
    const sourceMap: { sources: string[] } = JSON.parse(json);
    modulePaths.push(...sourceMap.sources);
  }
  return modulePaths;
}

runScript(async () => {
  for (const platform of ['ios', 'android']) {
    const modulePaths = await listBundledModules(platform);
    // If the path format changed, the pattern below would match nothing and the check would pass.
    if (!modulePaths.includes(APP_MODULE_PATH)) {
      throw new Error(`The ${platform} source map does not list ${APP_MODULE_PATH}.`);
    }
    const devModulePaths = modulePaths.filter((modulePath) => DEV_MODULE_PATTERN.test(modulePath));
    if (devModulePaths.length > 0) {
      throw new Error(`The ${platform} bundle contains ${devModulePaths.join(', ')}.`);
    }
    console.log(`${platform}: ${modulePaths.length} modules, none from dev/`);
  }
});
