import { delimiter, resolve } from 'node:path';

/** Every place where the shell would look for the program `name`. */
export const onPath = (name) => process.env.PATH.split(delimiter).map((folder) => resolve(folder, name));
