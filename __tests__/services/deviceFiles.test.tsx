import { pick } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { deviceFiles } from '../../src/services/files/deviceFiles';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: async () => [{ status: 'success', localUri: 'file:///app%20cache/import' }],
  pick: jest.fn(async () => [{ uri: 'content://document/1', name: 'backup.json', size: null }]),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/app cache' },
  FileSystem: {
    readFile: async () => 'text',
    stat: async () => ({ size: 4 }),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('a picked file is read from its copy, which is then deleted', async () => {
  const expectedFile = { name: 'backup.json', text: 'text' };
  expect(await deviceFiles.pickTextFile(4)).toEqual({ ok: true, value: expectedFile });
  expect(FileSystem.unlink).toHaveBeenCalledWith('/app cache/import');
});

test('a file of unknown size is refused if its copy is too large', async () => {
  expect(await deviceFiles.pickTextFile(3)).toEqual({ ok: false, errorCode: 'too_large' });
});

test('closing the picker is a cancellation', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await deviceFiles.pickTextFile(4)).toEqual({ ok: false, errorCode: 'cancelled' });
});

test('a shared file is written to the cache, and offered by its encoded URL', async () => {
  await deviceFiles.shareTextFile({ name: 'log.txt', text: 'text' }, 'text/plain');
  expect(FileSystem.writeFile).toHaveBeenCalledWith('/app cache/log.txt', 'text');
  expect(Share.open.mock.lastCall[0].url).toBe('file:///app%20cache/log.txt');
});
