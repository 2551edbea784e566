import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import pg from 'pg';
import { parseDatabaseUrl } from '../src/config.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sunup_dev';
const ENV_FILE = new URL('../.env', import.meta.url);

export function getDevDatabaseUrl(): string {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  return parseDatabaseUrl({ DATABASE_URL: DEFAULT_DATABASE_URL, ...process.env });
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs one statement in the `postgres` database of the same server. */
async function runAdminQuery(databaseUrl: string, query: string): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}).\n` +
        'Start it, and set DATABASE_URL, in the environment or in server/.env, to\n' +
        'postgres://USER:PASSWORD@localhost:5432/sunup_dev for a role that may create databases.',
    );
  });
  try {
    return await client.query(query);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery(
    databaseUrl,
    `SELECT FROM pg_database WHERE datname = ${pg.escapeLiteral(name)}`,
  );
  if (rowCount === 0) {
    await runAdminQuery(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

/** Creates an empty database, or a copy of `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(
  purpose: string,
  templateUrl?: string,
): Promise<string> {
  const name = `sunup_${purpose}_${randomBytes(6).toString('hex')}`;
  const template = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  await runAdminQuery(databaseUrl, `CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runAdminQuery(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
