import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432';

/** Returns the URL of a database on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on its own connection, and returns the rows. */
export async function queryDatabase(databaseName, sql, parameters) {
  const client = new Client(getDatabaseUrl(databaseName));
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}: set DATABASE_URL`,
      { cause },
    );
  }
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a database with a unique name, as a copy of `templateName`, and returns the name. */
export async function createDatabase(templateName = 'template0') {
  const databaseName = `rosini_e2e_${randomBytes(6).toString('hex')}`;
  await queryDatabase(
    'postgres',
    `CREATE DATABASE ${databaseName} TEMPLATE ${templateName} ENCODING 'UTF8'`,
  );
  return databaseName;
}

export async function dropDatabase(databaseName) {
  await queryDatabase('postgres', `DROP DATABASE ${databaseName} WITH (FORCE)`);
}
