import { userInfo } from 'node:os';

export const OIDC_CLIENT_ID = 'knurl-dev';
export const LOOPBACK_HOST = '127.0.0.1';

const DEFAULT_DATABASE_URL = 'postgres://localhost/knurl';
const MIN_BASE_PORT = 1024;
const MAX_BASE_PORT = 65_000;

/** Each service listens on the base port plus its index in this list. */
export const SERVICE_NAMES = ['app', 'api', 'oidc', 's3', 'smtp'] as const;

export type ServiceName = (typeof SERVICE_NAMES)[number];

export interface StackSettings {
  host: string;
  basePort: number;
  databaseUrl: string;
  /** If true, each start drops the database and creates it again. */
  isDatabaseTemporary: boolean;
  /** The environment variables that error messages refer to. */
  variableNames: { basePort: string; databaseUrl: string };
}

export function readDevSettings(): StackSettings {
  const variableNames = { basePort: 'DEV_BASE_PORT', databaseUrl: 'DATABASE_URL' };
  return {
    host: process.env.DEV_HOST || LOOPBACK_HOST,
    basePort: readBasePort(variableNames.basePort, 8081),
    databaseUrl: readDatabaseUrl(variableNames.databaseUrl, DEFAULT_DATABASE_URL).href,
    isDatabaseTemporary: false,
    variableNames,
  };
}

export function readTestSettings(): StackSettings {
  const variableNames = { basePort: 'TEST_BASE_PORT', databaseUrl: 'TEST_DATABASE_URL' };
  const devUrl = readDatabaseUrl('DATABASE_URL', DEFAULT_DATABASE_URL);
  const defaultUrl = new URL(devUrl);
  defaultUrl.pathname += '_test';
  const testUrl = readDatabaseUrl(variableNames.databaseUrl, defaultUrl.href);
  if (testUrl.pathname === devUrl.pathname) {
    throw new Error(
      'TEST_DATABASE_URL and DATABASE_URL must have different database names: tests drop theirs.',
    );
  }
  return {
    host: LOOPBACK_HOST,
    basePort: readBasePort(variableNames.basePort, 8181),
    databaseUrl: testUrl.href,
    isDatabaseTemporary: true,
    variableNames,
  };
}

export function getServicePort(settings: StackSettings, service: ServiceName): number {
  return settings.basePort + SERVICE_NAMES.indexOf(service);
}

export function getServiceAddress(settings: StackSettings, service: ServiceName): string {
  return `${settings.host}:${getServicePort(settings, service)}`;
}

export function getServiceUrl(settings: StackSettings, service: ServiceName): string {
  return `http://${getServiceAddress(settings, service)}`;
}

function readBasePort(variableName: string, defaultPort: number): number {
  const text = process.env[variableName];
  const port = text ? Number(text) : defaultPort;
  if (!Number.isInteger(port) || port < MIN_BASE_PORT || port > MAX_BASE_PORT) {
    throw new Error(
      `${variableName} must be an integer from ${MIN_BASE_PORT} to ${MAX_BASE_PORT}, got ${text}.`,
    );
  }
  return port;
}

function readDatabaseUrl(variableName: string, defaultUrl: string): URL {
  const url = URL.parse(process.env[variableName] || defaultUrl);
  if (!url?.protocol.startsWith('postgres') || url.pathname.length <= 1) {
    throw new Error(`${variableName} must have the form postgres://user:password@host/database.`);
  }
  // Without a user in the URL, `pg` reads $USER, which can be unset, and SQLx asks the system.
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER || userInfo().username);
  }
  return url;
}
