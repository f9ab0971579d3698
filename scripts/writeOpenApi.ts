import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildServerBinaries, SERVER_BINARY_NAME, SERVER_DIRECTORY } from '../dev/stack/cargo';
import { runScript } from './runScript';

runScript(async () => {
  const binaryDirectory = await buildServerBinaries();
  const openApiJson = execFileSync(path.join(binaryDirectory, SERVER_BINARY_NAME), ['openapi']);
  await writeFile(path.join(SERVER_DIRECTORY, 'openapi.json'), openApiJson);
});
