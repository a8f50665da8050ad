export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface PickedFile extends LocalFile {
  sizeBytes: number;
}

export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FileSystem {
  /** Moves a temporary file into the app's documents directory and resolves with its new URI. */
  moveToDocuments(temporaryUri: string, name: string): Promise<string>;
  hasFile(uri: string): Promise<boolean>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Does nothing when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Builds a multipart body with `file` in the field `fieldName`. */
  createUploadBody(fieldName: string, file: LocalFile): Promise<FormData>;
  /** Opens the system file picker. Resolves undefined when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | undefined>;
  /** Opens the system file picker and converts the chosen image to a small JPEG. */
  pickProfilePhoto(): Promise<LocalFile | undefined>;
  /** Opens the system share sheet. */
  shareFile(content: FileContent): Promise<void>;
}
