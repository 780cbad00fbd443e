const BIT_COUNT = 2 ** 28;

/** A set of OSM ids in a fixed 32 MB. `has` may be true for an id that was never added. */
export interface IdFilter {
  add(id: number): void;
  has(id: number): boolean;
}

export function createIdFilter(): IdFilter {
  const bytes = new Uint8Array(BIT_COUNT / 8);
  const getByteIndex = (id: number): number => (id & (BIT_COUNT - 1)) >> 3;
  const getByte = (id: number): number => bytes[getByteIndex(id)] ?? 0;
  const getBitMask = (id: number): number => 1 << (id & 7);
  return {
    add(id) {
      bytes[getByteIndex(id)] = getByte(id) | getBitMask(id);
    },
    has: id => (getByte(id) & getBitMask(id)) !== 0,
  };
}
