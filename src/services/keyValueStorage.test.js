import { keyValueStorage } from './keyValueStorage';

const mockValues = new Map();
// The package's own JavaScript runs over this double of its native module.
const mockNativeStorage = {
  getValues: async (_, keys) =>
    keys.filter(key => mockValues.has(key)).map(key => ({ key, value: mockValues.get(key) })),
  setValues: jest.fn(async (_, entries) => {
    entries.forEach(({ key, value }) => mockValues.set(key, value));
  }),
  removeValues: async (_, keys) => keys.forEach(key => mockValues.delete(key)),
  getKeys: async () => [...mockValues.keys()],
};

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => ({
  ...jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry'),
  get: () => new Proxy({}, { get: (_, methodName) => mockNativeStorage[methodName] }),
}));

beforeEach(async () => {
  mockValues.clear();
  mockNativeStorage.setValues.mockClear();
  await keyValueStorage.setMany({ inventory: '1', projects: '2' });
});

test('setMany is one native call on the named database', () => {
  const entries = [
    { key: 'inventory', value: '1' },
    { key: 'projects', value: '2' },
  ];

  expect(mockNativeStorage.setValues.mock.calls).toEqual([['paintloupe', entries]]);
});

test('setMany rejects when the native write fails', async () => {
  mockNativeStorage.setValues.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(keyValueStorage.setMany({ inventory: '3' })).rejects.toThrow('disk is full');
});

test('getMany returns null for a missing key', async () => {
  const values = await keyValueStorage.getMany(['inventory', 'settings']);

  expect(values).toEqual({ inventory: '1', settings: null });
});

test('removeMany removes only the given keys', async () => {
  await keyValueStorage.removeMany(['inventory']);

  expect(await keyValueStorage.getAllKeys()).toEqual(['projects']);
});
