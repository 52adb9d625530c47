import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

import express from 'express';

import { createDatabase, dropDatabase } from './database';
import { DevServer } from './DevServer';
import {
  DEV_PROJECT_DIRECTORY,
  DEV_SERVER_EXECUTABLE,
  PREVIEW_DIRECTORY,
  SERVER_DIRECTORY,
} from './paths';

const runCommand = promisify(execFile);

function buildDevServer() {
  return runCommand('go', ['build', '-o', DEV_SERVER_EXECUTABLE, './dev'], {
    cwd: SERVER_DIRECTORY,
  });
}

async function exportPreview() {
  if (process.env.REUSE_EXPORT) return;
  await runCommand('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_PROJECT_DIRECTORY,
  });
}

async function servePreview() {
  const listener = express()
    .use(express.static(PREVIEW_DIRECTORY))
    .use((request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return listener;
}

/** Creates a migrated database that tests copy, which is faster than migrating for each test. */
async function createTemplateDatabase({ hasSampleData }) {
  const databaseName = await createDatabase();
  const server = new DevServer(databaseName, { DEV_SEED: String(hasSampleData) });
  try {
    await server.start();
  } catch (error) {
    await dropDatabase(databaseName);
    throw error;
  }
  await server.stop();
  return databaseName;
}

/** Builds what all tests share. Workers receive the results as environment variables. */
export default async function setUpTestRun() {
  await Promise.all([buildDevServer(), exportPreview()]);

  const emptyTemplate = await createTemplateDatabase({ hasSampleData: false });
  const sampleTemplate = await createTemplateDatabase({ hasSampleData: true });
  const preview = await servePreview();

  process.env.EMPTY_TEMPLATE_DATABASE = emptyTemplate;
  process.env.SAMPLE_TEMPLATE_DATABASE = sampleTemplate;
  process.env.PREVIEW_ORIGIN = `http://127.0.0.1:${preview.address().port}`;

  return async function tearDownTestRun() {
    preview.close();
    await Promise.all([emptyTemplate, sampleTemplate].map(dropDatabase));
  };
}
