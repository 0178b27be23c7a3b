import { createHash } from 'node:crypto';

/** Random choices that depend on `seed` alone. */
export const createDice = (seed) => {
  let block = Buffer.alloc(0);
  let blocks = 0;

  const take = (bytes) => {
    if (block.length < bytes) {
      blocks += 1;
      block = createHash('shake256', { outputLength: 4096 }).update(`${seed}/${blocks}`).digest();
    }
    const taken = block.subarray(0, bytes);
    block = block.subarray(bytes);
    return taken;
  };

  const random = () => take(4).readUInt32BE() / 2 ** 32;
  const between = (low, high) => low + Math.floor(random() * (high - low + 1));

  return {
    random,
    between,
    chance: (probability) => random() < probability,
    pick: (options) => options[between(0, options.length - 1)],
    uuid: () =>
      take(16)
        .toString('hex')
        .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
};
