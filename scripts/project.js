import { fileURLToPath } from 'node:url';

/** The full path of a file or folder of this project, wherever the command was run. */
export const inProject = (path = '') => fileURLToPath(new URL(`../${path}`, import.meta.url));
