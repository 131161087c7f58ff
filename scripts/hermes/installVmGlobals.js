// The command-line Hermes VM is older than the phone's and has no React Native runtime. This file
// adds only globals that the app has on a phone, so a use of any other missing API still fails.

function encodeUtf8(text) {
  const byteString = unescape(encodeURIComponent(text));
  return Uint8Array.from(byteString, character => character.charCodeAt(0));
}

function getElementAt(index) {
  return this[index < 0 ? this.length + index : index];
}

function fillWithRandomBytes(bytes) {
  for (let index = 0; index < bytes.length; index += 1) bytes[index] = Math.random() * 256;
  return bytes;
}

// Built into the phone's Hermes.
globalThis.TextEncoder = class TextEncoder {
  encode(text) {
    return encodeUtf8(text);
  }
};
for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
  Object.defineProperty(prototype, 'at', { value: getElementAt, writable: true });
}

// Installed by React Native.
globalThis.console = { log: globalThis.print, warn: globalThis.print, error: globalThis.print };
globalThis.queueMicrotask = callback => Promise.resolve().then(callback);

// Installed by react-native-get-random-values.
globalThis.crypto = { getRandomValues: fillWithRandomBytes };
