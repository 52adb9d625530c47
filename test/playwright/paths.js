import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const DEV_SERVER_EXECUTABLE = path.join(SERVER_DIRECTORY, 'dist/dev-server');
export const DEV_PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const PREVIEW_DIRECTORY = path.join(DEV_PROJECT_DIRECTORY, 'dist');
export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
