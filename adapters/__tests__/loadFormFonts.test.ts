import { loadFormFonts } from '../loadFormFonts';

jest.mock('@expo-google-fonts/inter/400Regular', () => ({ Inter_400Regular: 400 }));
jest.mock('@expo-google-fonts/inter/700Bold', () => ({ Inter_700Bold: 700 }));

// In an Android release build, uri is a resource name, and only localUri is a file.
jest.mock('expo-asset', () => ({
  Asset: {
    loadAsync: async (moduleId) => [{ uri: `inter_${moduleId}`, localUri: `file:///cache/${moduleId}.ttf` }],
  },
}));

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => `bytes of ${uri}` })),
}));

test('reads each weight from its asset’s localUri', async () => {
  expect(await loadFormFonts()).toEqual({
    regular: 'bytes of file:///cache/400.ttf',
    bold: 'bytes of file:///cache/700.ttf',
  });
});
