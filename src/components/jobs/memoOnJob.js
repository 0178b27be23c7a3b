import { memo } from 'react';

/** A card that redraws only when these fields of its `job` change: a tap on site must show at once on an old phone. */
export const memoOnJob = (Component, fields) =>
  memo(Component, (before, after) => fields.every((field) => before.job[field] === after.job[field]));
