import type { FileContent, FileSystem, PickedFile } from '../../src/services/files/file-system';
import { SAMPLE_PHOTO } from './sample-photo';

export interface FileDialogs {
  chooseFile(mimeTypes: string[]): Promise<FileContent | undefined>;
  shareFile(content: FileContent): void;
}

export interface FakeFileSystem extends FileSystem {
  bytesByUri: Map<string, Uint8Array>;
  createTemporaryFile(content: FileContent): PickedFile;
}

export function createFakeFileSystem(dialogs: FileDialogs): FakeFileSystem {
  const bytesByUri = new Map<string, Uint8Array>();

  function readBytes(uri: string): Uint8Array {
    const bytes = bytesByUri.get(uri);
    if (!bytes) {
      throw new Error(`file "${uri}" does not exist`);
    }
    return bytes;
  }

  function createTemporaryFile({ name, mimeType, bytes }: FileContent): PickedFile {
    const uri = `file:///cache/${crypto.randomUUID()}`;
    bytesByUri.set(uri, bytes);
    return { uri, name, mimeType, sizeBytes: bytes.length };
  }

  return {
    bytesByUri,
    createTemporaryFile,
    moveToDocuments: async (temporaryUri, name) => {
      const uri = `file:///documents/${name}`;
      bytesByUri.set(uri, readBytes(temporaryUri));
      bytesByUri.delete(temporaryUri);
      return uri;
    },
    hasFile: async uri => bytesByUri.has(uri),
    readBytes: async uri => readBytes(uri),
    deleteFile: async uri => void bytesByUri.delete(uri),
    createUploadBody: async (fieldName, { uri, name, mimeType }) => {
      const body = new FormData();
      body.append(fieldName, new File([Uint8Array.from(readBytes(uri))], name, { type: mimeType }));
      return body;
    },
    pickFile: async mimeTypes => {
      const content = await dialogs.chooseFile(mimeTypes);
      return content && createTemporaryFile(content);
    },
    pickProfilePhoto: async () => createTemporaryFile(SAMPLE_PHOTO),
    shareFile: async content => dialogs.shareFile(content),
  };
}
