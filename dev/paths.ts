import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
