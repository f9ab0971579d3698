import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

import { describeError, getErrorCode } from './errors';
import type { StackSettings } from './settings';

const MISSING_DATABASE_ERROR_CODE = '3D000';

/** Runs one statement on its own connection, and returns its rows. */
export async function executeStatement<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const result = await runWithClient(databaseUrl, (client) => client.query<Row>(statement, values));
  return result.rows;
}

/** Opens a connection for the duration of `operation`. */
export async function runWithClient<Result>(
  databaseUrl: string,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing. A temporary database is dropped first. */
export async function prepareDatabase(settings: StackSettings): Promise<void> {
  const maintenanceUrl = new URL(settings.databaseUrl);
  const identifier = escapeIdentifier(decodeURIComponent(maintenanceUrl.pathname.slice(1)));
  maintenanceUrl.pathname = '/postgres';
  try {
    if (settings.isDatabaseTemporary) {
      await executeStatement(maintenanceUrl.href, `DROP DATABASE IF EXISTS ${identifier} (FORCE)`);
    }
    if (!(await hasDatabase(settings.databaseUrl))) {
      await executeStatement(maintenanceUrl.href, `CREATE DATABASE ${identifier}`);
    }
  } catch (error) {
    throw new Error(
      `Cannot use database ${identifier} on PostgreSQL at ${maintenanceUrl.host}: ` +
        `${describeError(error)}. Start PostgreSQL, or set ${settings.variableNames.databaseUrl}.`,
      { cause: error },
    );
  }
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    if (getErrorCode(error) === MISSING_DATABASE_ERROR_CODE) {
      return false;
    }
    throw error;
  }
}
