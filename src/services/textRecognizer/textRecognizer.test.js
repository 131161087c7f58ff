const PATH = '/cache/paint label.jpg';
const readLines = jest.fn();
const NativeModules = {};

// TextRecognitionModule.java takes a URI and a script name, and resolves with an object.
NativeModules.TextRecognition = {
  async recognize(uri, script) {
    expect([uri, script]).toEqual(['file:///cache/paint%20label.jpg', 'Latin']);
    return { text: readLines().join('\n'), blocks: [] };
  },
};

// VisionTextRecognizer.m takes a path and resolves with a string.
NativeModules.VisionTextRecognizer = {
  async recognizeText(path) {
    expect(path).toBe(PATH);
    return readLines().join('\n');
  },
};

function loadTextRecognizer(platform) {
  jest.resetModules();
  jest.doMock('react-native', () => ({ NativeModules, Platform: { select: () => '' } }));
  jest.doMock('./readImageText', () => jest.requireActual(`./readImageText.${platform}`));
  return require('./textRecognizer').textRecognizer;
}

describe.each(['android', 'ios'])('recognizeText on %s', platform => {
  const { recognizeText } = loadTextRecognizer(platform);

  test('resolves with the lines joined by line feeds', async () => {
    readLines.mockReturnValue(['BASE', 'MEPHISTON RED']);

    expect(await recognizeText(PATH)).toBe('BASE\nMEPHISTON RED');
  });

  test('resolves with an empty string for an image without text', async () => {
    readLines.mockReturnValue([]);

    expect(await recognizeText(PATH)).toBe('');
  });

  test('rejects with recognitionFailed when the native module rejects', async () => {
    const cause = new Error('The image is corrupt.');
    readLines.mockImplementation(() => {
      throw cause;
    });

    await expect(recognizeText(PATH)).rejects.toMatchObject({ code: 'recognitionFailed', cause });
  });
});
