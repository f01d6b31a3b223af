/** Returns a value from -1 to 1 that depends only on `seed`: FNV-1a, then MurmurHash3's mixer. */
export function getSeededNoise(seed: string): number {
  /* eslint-disable no-bitwise -- hashing */
  let hash = 0x811c9dc5;
  for (let index = 0; index < seed.length; index++) {
    hash = Math.imul(hash ^ seed.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) / 2 ** 31;
  /* eslint-enable no-bitwise */
}
