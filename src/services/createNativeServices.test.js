import { createMemoryServices } from '../../test/services/createMemoryServices';
import { createNativeServices } from './createNativeServices';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/native/doubles/reactNativeFs'));
jest.mock('react-native-vision-camera', () => require('../../test/native/doubles/visionCamera'));
jest.mock('react-native-zip-archive', () => require('../../test/native/doubles/zipArchive'));
jest.mock('@shopify/react-native-skia', () =>
  require('@shopify/react-native-skia/lib/commonjs/skia/types'),
);
// These packages require their native module on import.
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-nitro-image', () => ({}));

// Members that only tests and other stand-ins use.
const STAND_IN_MEMBER_PATTERN = /^controls\.|^files\.(listDescendants|writeBytes)$/;

function listMembers(services) {
  return Object.entries(services)
    .flatMap(([serviceName, service]) =>
      Object.keys(service)
        .filter(memberName => service[memberName] !== undefined)
        .map(memberName => `${serviceName}.${memberName}`),
    )
    .sort();
}

test('the native services have the same members as the in-memory services of the tests', () => {
  const expectedMembers = listMembers(createMemoryServices()).filter(
    member => !STAND_IN_MEMBER_PATTERN.test(member),
  );

  expect(listMembers(createNativeServices())).toEqual(expectedMembers);
});
