import { runCargo } from '../dev/stack/cargo';
import { prepareDatabase } from '../dev/stack/database';
import { readTestSettings } from '../dev/stack/settings';
import { runScript } from './runScript';

// `#[sqlx::test]` needs an existing database, from which it creates one for each test.
runScript(async () => {
  const settings = readTestSettings();
  await prepareDatabase({ ...settings, isDatabaseTemporary: false });
  await runCargo(['test', '--locked', ...process.argv.slice(2)], {
    DATABASE_URL: settings.databaseUrl,
  });
});
