import { exists, moveFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { NativeSystem } from '../../specs/NativeSystem';
import { nativeFileSystem } from './native-file-system';

jest.mock('../../specs/NativeSystem', () => ({ NativeSystem: { flushFile: jest.fn() } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/files',
  exists: jest.fn(),
  moveFile: jest.fn(),
  stat: async () => ({ size: 2048 }),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const resize = ({ width }) => ({
    renderAsync: async () => ({
      saveAsync: async ({ format }) => ({ uri: `file:///cache/${width}.${format}` }),
    }),
  });
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => ({ resize }) } };
});

function mockPickedFile(name) {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: `file:///cache/${name}`, name }] });
}

beforeEach(() => jest.clearAllMocks());

test('moves a photo durably into the documents directory', async () => {
  const uri = await nativeFileSystem.moveToDocuments('file:///cache/capture.jpg', 'record.jpg');

  expect(uri).toBe('file:///files/record.jpg');
  expect(moveFile).toHaveBeenCalledWith('file:///cache/capture.jpg', '/files/record.jpg');
  expect(NativeSystem.flushFile).toHaveBeenCalledWith('/files/record.jpg');
});

test.each([
  [true, 1],
  [false, 0],
])('when exists is %s, deleteFile unlinks %i times', async (isPresent, expectedCallCount) => {
  jest.mocked(exists).mockResolvedValue(isPresent);

  await nativeFileSystem.deleteFile('file:///files/record.jpg');

  expect(unlink).toHaveBeenCalledTimes(expectedCallCount);
});

test('adds a file to an upload body by its URI', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');

  await nativeFileSystem.createUploadBody('photo', {
    uri: 'file:///a.jpg',
    name: 'a.jpg',
    mimeType: 'image/jpeg',
  });

  expect(append).toHaveBeenCalledWith('photo', {
    uri: 'file:///a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('resolves undefined when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFileSystem.pickProfilePhoto()).toBeUndefined();
});

test('completes a picked file whose provider gives no size or type', async () => {
  mockPickedFile('staff.csv');

  expect(await nativeFileSystem.pickFile(['text/csv'])).toEqual({
    uri: 'file:///cache/staff.csv',
    name: 'staff.csv',
    mimeType: 'application/octet-stream',
    sizeBytes: 2048,
  });
});

test('replaces a picked image with a 512 px JPEG', async () => {
  mockPickedFile('portrait.png');

  const photo = await nativeFileSystem.pickProfilePhoto();

  expect(photo).toEqual({
    uri: 'file:///cache/512.jpeg',
    name: 'profile.jpg',
    mimeType: 'image/jpeg',
  });
  expect(unlink).toHaveBeenCalledWith('file:///cache/portrait.png');
});

test('writes shared bytes without a text conversion', async () => {
  await nativeFileSystem.shareFile({
    name: 'a.csv',
    mimeType: 'text/csv',
    bytes: Uint8Array.of(0, 0xe8, 0xff),
  });

  expect(writeFile).toHaveBeenCalledWith('/cache/a.csv', 'AOj/', 'base64');
});

test('keeps a shared file in the cache when its name has path characters', async () => {
  await nativeFileSystem.shareFile({
    name: '../Dílna #1.csv',
    mimeType: 'text/csv',
    bytes: Uint8Array.of(1),
  });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/.._Dílna _1.csv', {
    mimeType: 'text/csv',
  });
});
