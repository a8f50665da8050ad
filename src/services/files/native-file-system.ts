import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  moveFile,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { NativeSystem } from '../../specs/NativeSystem';
import type { FileSystem, LocalFile, PickedFile } from './file-system';

const PROFILE_PHOTO_WIDTH_PX = 512;
const PROFILE_PHOTO_QUALITY = 0.8;

/** Replaces the characters of `name` that have a meaning in a path or a file URI. */
function buildPath(directory: string, name: string): string {
  return `${directory}/${name.replace(/[/\\:?#%]/g, '_')}`;
}

async function pickFile(mimeTypes: string[]): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) {
    return undefined;
  }
  return {
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType ?? 'application/octet-stream',
    // A document provider may omit asset.size.
    sizeBytes: (await stat(asset.uri)).size,
  };
}

async function pickProfilePhoto(): Promise<LocalFile | undefined> {
  const cachedCopy = await pickFile(['image/*']);
  if (!cachedCopy) {
    return undefined;
  }
  try {
    const image = await ImageManipulator.manipulate(cachedCopy.uri)
      .resize({ width: PROFILE_PHOTO_WIDTH_PX })
      .renderAsync();
    const { uri } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: PROFILE_PHOTO_QUALITY,
    });
    return { uri, name: 'profile.jpg', mimeType: 'image/jpeg' };
  } finally {
    await unlink(cachedCopy.uri);
  }
}

export const nativeFileSystem: FileSystem = {
  moveToDocuments: async (temporaryUri, name) => {
    const path = buildPath(DocumentDirectoryPath, name);
    await moveFile(temporaryUri, path);
    await NativeSystem.flushFile(path);
    return `file://${path}`;
  },
  hasFile: exists,
  readBytes: async uri => toByteArray(await readFile(uri, 'base64')),
  deleteFile: async uri => {
    if (await exists(uri)) {
      await unlink(uri);
    }
  },
  createUploadBody: async (fieldName, file) => {
    const body = new FormData();
    body.append(fieldName, { uri: file.uri, name: file.name, type: file.mimeType });
    return body;
  },
  pickFile,
  pickProfilePhoto,
  shareFile: async ({ name, mimeType, bytes }) => {
    const path = buildPath(CachesDirectoryPath, name);
    await writeFile(path, fromByteArray(bytes), 'base64');
    // The file stays in the cache, because the receiving app may read it after the sheet closes.
    await shareAsync(`file://${path}`, { mimeType });
  },
};
