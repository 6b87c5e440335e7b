import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/parcelwren';
const UNDEFINED_DATABASE = '3D000';

export function getDatabaseUrl() {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(databaseUrl, sql) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 20_000 });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function getQuotedName(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function createDatabase(databaseUrl) {
  const sql = `create database ${getQuotedName(databaseUrl)} encoding 'UTF8' template template0`;
  await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE) throw error;
    await createDatabase(databaseUrl);
  }
}

export async function dropDatabase(databaseUrl) {
  const sql = `drop database if exists ${getQuotedName(databaseUrl)} with (force)`;
  await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}
