import {shallowEqual} from 'react-redux';
import {z} from 'zod';
import type {KeyValueStore} from '../../platform/KeyValueStore';
import type {Persistence} from './sliceDeclaration';

type SliceStates = Record<string, object>;

export interface ReadOptions {
  /** Treats a slice whose read fails as absent. By default the read rejects. */
  isUnreadableDataDiscarded?: boolean;
}

interface StoredSlice {
  reducerPath: string;
  persistence?: Persistence<object>;
}

const envelopeSchema = z.object({version: z.int(), data: z.unknown()});

function getStorageKey(sliceName: string): string {
  return `state.${sliceName}`;
}

function parseStoredSlice(json: string | null, persistence: Persistence<object>): object {
  try {
    const {version, data} = envelopeSchema.parse(JSON.parse(json ?? ''));
    return persistence.schema.parse(
      version === persistence.version ? data : persistence.migrate?.(data, version),
    );
  } catch {
    // Absent or corrupt data leaves the slice at its initial state.
    return {};
  }
}

function pickStoredFields(state: object, {schema}: Persistence<object>): object {
  return Object.fromEntries(Object.entries(state).filter(([field]) => field in schema.shape));
}

/** Reads and writes each persisted slice under its own key. */
export default class StateStorage {
  private readonly persistenceBySlice = new Map<string, Persistence<object>>();
  private readonly writtenFieldsBySlice = new Map<string, object>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly keyValueStore: KeyValueStore,
    slices: readonly StoredSlice[],
  ) {
    for (const {reducerPath, persistence} of slices) {
      if (persistence) this.persistenceBySlice.set(reducerPath, persistence);
    }
  }

  async readState({isUnreadableDataDiscarded}: ReadOptions = {}): Promise<SliceStates> {
    const entries = Array.from(this.persistenceBySlice, async ([sliceName, persistence]) => {
      const json = await this.keyValueStore
        .getItem(getStorageKey(sliceName))
        .catch((error: unknown) => {
          if (isUnreadableDataDiscarded) return null;
          throw error;
        });
      return [sliceName, parseStoredSlice(json, persistence)] as const;
    });
    return Object.fromEntries(await Promise.all(entries));
  }

  /** Writes the slices whose stored fields changed. Writes complete in call order. */
  writeState(state: SliceStates): Promise<unknown> {
    const writeSlices = (): Promise<unknown> =>
      Promise.all(
        Object.entries(state).map(([sliceName, sliceState]) =>
          this.writeSlice(sliceName, sliceState),
        ),
      );
    this.lastWrite = this.lastWrite.then(writeSlices, writeSlices);
    return this.lastWrite;
  }

  private async writeSlice(sliceName: string, state: object): Promise<void> {
    const persistence = this.persistenceBySlice.get(sliceName);
    if (!persistence) return;
    const fields = pickStoredFields(state, persistence);
    if (shallowEqual(fields, this.writtenFieldsBySlice.get(sliceName))) return;
    const data = {...fields, ...persistence.trim?.(state)};
    await this.keyValueStore.setItem(
      getStorageKey(sliceName),
      JSON.stringify({version: persistence.version, data}),
    );
    this.writtenFieldsBySlice.set(sliceName, fields);
  }
}
