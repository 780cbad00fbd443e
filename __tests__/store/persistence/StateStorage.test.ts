import {z} from 'zod';
import {FakeKeyValueStore} from '../../../dev/fakes/FakeStores';
import StateStorage from '../../../src/store/persistence/StateStorage';

function createStorage(storedJson?, options = {}) {
  const keyValueStore = new FakeKeyValueStore();
  if (storedJson) keyValueStore.items.set('state.draft', storedJson);
  const persistence = {version: 2, schema: z.object({text: z.string()}), ...options};
  return {
    keyValueStore,
    storage: new StateStorage(keyValueStore, [{reducerPath: 'draft', persistence}]),
  };
}

it('stores only the fields of the schema', async () => {
  const {storage} = createStorage();
  await storage.writeState({draft: {text: 'Hi', isFocused: true}, transient: {count: 1}});
  expect(await storage.readState()).toEqual({draft: {text: 'Hi'}});
});

it.each([
  '{"version":2,"da',
  '{"version":2,"data":{"text":5}}',
  '{"version":1,"data":{"text":"a"}}',
  'null',
])('discards %s', async json => {
  expect(await createStorage(json).storage.readState()).toEqual({draft: {}});
});

it('migrates data of an earlier version', async () => {
  const {storage} = createStorage('{"version":1,"data":"Hi"}', {migrate: text => ({text})});
  expect(await storage.readState()).toEqual({draft: {text: 'Hi'}});
});

it('repeats a failed write and skips an unchanged slice', async () => {
  const {storage, keyValueStore} = createStorage();
  const setItem = jest
    .spyOn(keyValueStore, 'setItem')
    .mockRejectedValueOnce(new Error('disk full'));

  await expect(storage.writeState({draft: {text: 'Hi'}})).rejects.toThrow('disk full');
  await storage.writeState({draft: {text: 'Hi'}});
  await storage.writeState({draft: {text: 'Hi'}});

  expect(setItem).toHaveBeenCalledTimes(2);
});
