import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** The full path of a file or folder of this project, wherever the command was run. */
export const inProject = (path = '') => join(import.meta.dirname, '..', path);

const filesAt = (path) => {
  if (!existsSync(inProject(path))) return [];
  if (!statSync(inProject(path)).isDirectory()) return [path];
  return readdirSync(inProject(path)).flatMap((name) => filesAt(`${path}/${name}`));
};

/** Every file at or under those of `paths` that exist, named from the project's root. */
export const listFiles = (paths) => paths.flatMap(filesAt).sort();

/** Changes when `salt`, or the name or content of any of `files`, does. */
export const hashFiles = (files, salt) =>
  files
    .reduce(
      (hash, file) => hash.update(`\0${file}\0`).update(readFileSync(inProject(file))),
      createHash('sha256').update(salt),
    )
    .digest('hex')
    .slice(0, 16);
