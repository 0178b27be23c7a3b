import { inProject } from './project.js';

export const DATA_DIR = inProject('.data');

export const readPort = () => {
  const typed = process.env.PORT?.trim() || '4000';
  if (!/^\d+$/.test(typed) || Number(typed) > 65535)
    throw new Error(`PORT must be a number up to 65535, not "${typed}".`);
  return Number(typed);
};
