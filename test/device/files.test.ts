import { Directory, File } from 'expo-file-system';
import { Platform, Share } from 'react-native';

import { files } from '../../src/device/files';

const mockContentsByUri = new Map<string, string>();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: { pickDirectoryAsync: jest.fn() },
  File: class {
    static pickFileAsync = jest.fn();
    uri: string;
    constructor(directoryUri: string, fileName: string) {
      this.uri = `${directoryUri}/${fileName}`;
    }
    get exists() {
      return mockContentsByUri.has(this.uri);
    }
    write(text: string) {
      mockContentsByUri.set(this.uri, text);
    }
    delete() {
      mockContentsByUri.delete(this.uri);
    }
  },
}));

const pickFileMock = File.pickFileAsync as jest.Mock;
const pickDirectoryMock = Directory.pickDirectoryAsync as jest.Mock;
const shareSpy = jest.spyOn(Share, 'share');

beforeEach(() => mockContentsByUri.clear());

if (Platform.OS === 'ios') {
  describe('saveFile on iOS', () => {
    test('shares a file that contains the text', async () => {
      let sharedText;
      shareSpy.mockImplementation(async ({ url = '' }) => {
        sharedText = mockContentsByUri.get(url);
        return { action: 'sharedAction' };
      });

      expect(await files.saveFile('export.json', '{}')).toBe('saved');
      expect(sharedText).toBe('{}');
    });

    test('reports a dismissed share sheet as cancelled', async () => {
      shareSpy.mockResolvedValue({ action: 'dismissedAction' });

      expect(await files.saveFile('export.json', '{}')).toBe('cancelled');
    });

    test('deletes the temporary file after sharing', async () => {
      shareSpy.mockResolvedValue({ action: 'sharedAction' });

      await files.saveFile('export.json', '{}');

      expect(mockContentsByUri.size).toBe(0);
    });

    test('deletes the temporary file when sharing fails', async () => {
      shareSpy.mockRejectedValue(new Error('Activity failed'));

      await expect(files.saveFile('export.json', '{}')).rejects.toThrow('Activity failed');
      expect(mockContentsByUri.size).toBe(0);
    });
  });
}

if (Platform.OS === 'android') {
  describe('saveFile on Android', () => {
    test('writes the file to the picked directory', async () => {
      pickDirectoryMock.mockResolvedValue({
        createFile: (fileName: string) => new File('content://documents', fileName),
      });

      expect(await files.saveFile('export.json', '{}')).toBe('saved');
      expect([...mockContentsByUri]).toEqual([['content://documents/export.json', '{}']]);
    });

    test('reports a dismissed picker as cancelled', async () => {
      pickDirectoryMock.mockRejectedValue(
        Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' }),
      );

      expect(await files.saveFile('export.json', '{}')).toBe('cancelled');
    });

    test('rejects when the file cannot be created', async () => {
      pickDirectoryMock.mockResolvedValue({
        createFile: () => {
          throw new Error('Read-only directory');
        },
      });

      await expect(files.saveFile('export.json', '{}')).rejects.toThrow('Read-only directory');
    });
  });
}

describe('pickFile', () => {
  test('resolves to null when the picker is cancelled', async () => {
    pickFileMock.mockResolvedValue({ canceled: true, result: null });

    expect(await files.pickFile()).toBeNull();
  });

  test('reports the size without reading the file', async () => {
    const bytes = jest.fn();
    pickFileMock.mockResolvedValue({ canceled: false, result: { size: 60_000_000, bytes } });

    expect(await files.pickFile()).toMatchObject({ byteCount: 60_000_000 });
    expect(bytes).not.toHaveBeenCalled();
  });

  test('rejects a file in another encoding', async () => {
    const content = Uint8Array.from(Buffer.from('"Café"', 'latin1'));
    pickFileMock.mockResolvedValue({ canceled: false, result: { bytes: async () => content } });

    const file = await files.pickFile();

    await expect(file?.readText()).rejects.toThrow();
  });

  test('decodes UTF-8 without the byte-order mark', async () => {
    const content = new TextEncoder().encode('\ufeff"Café 🌿"');
    pickFileMock.mockResolvedValue({ canceled: false, result: { bytes: async () => content } });

    const file = await files.pickFile();

    expect(await file?.readText()).toBe('"Café 🌿"');
  });
});
