import { executeStatement, runWithClient } from '../stack/database';

/** The progress of loading, stored beside the demo data in a schema that the server does not use. */
interface LoadState {
  /** The time of the first attempt. All dates derive from it, so each attempt generates the same. */
  startedAt: Date;
  completedStepNames: string[];
}

/** Lets one process at a time run `operation`, because test workers share a database. */
export function runWithLoadLock(
  databaseUrl: string,
  operation: () => Promise<void>,
): Promise<void> {
  return runWithClient(databaseUrl, async (client) => {
    // Closing the connection releases the lock.
    await client.query("SELECT pg_advisory_lock(hashtext('demo.load_state'))");
    await operation();
  });
}

export async function readLoadState(databaseUrl: string): Promise<LoadState> {
  await executeStatement(
    databaseUrl,
    `CREATE SCHEMA IF NOT EXISTS demo;
     CREATE TABLE IF NOT EXISTS demo.load_state AS
     SELECT now() AS started_at, ARRAY[]::text[] AS completed_steps`,
  );
  const [state] = await executeStatement<LoadState>(
    databaseUrl,
    'SELECT started_at AS "startedAt", completed_steps AS "completedStepNames" FROM demo.load_state',
  );
  if (!state) {
    throw new Error('Table demo.load_state has no row.');
  }
  return state;
}

export async function markStepCompleted(databaseUrl: string, stepName: string): Promise<void> {
  await executeStatement(
    databaseUrl,
    'UPDATE demo.load_state SET completed_steps = array_append(completed_steps, $1)',
    [stepName],
  );
}
