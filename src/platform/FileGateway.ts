export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** Stored files are addressed by name, because the storage directory can move between launches. */
export interface FileGateway {
  /** Copies the file at `uri` into durable app storage. */
  storeFile: (uri: string, fileName: string) => Promise<void>;
  getStoredFileUri: (fileName: string) => Promise<string | null>;
  listStoredFiles: () => Promise<string[]>;
  deleteStoredFile: (fileName: string) => Promise<void>;
  /** Builds a multipart body whose field `fieldName` holds the JPEG at `uri`. */
  createUploadForm: (fieldName: string, uri: string) => Promise<FormData>;
  /** Opens a file in an app that handles its type, or shares it if there is none. */
  openTextFile: (file: TextFile) => Promise<void>;
  /** Offers the apps that can send or save a file. */
  shareTextFile: (file: TextFile) => Promise<void>;
  /** Deletes the cached copies of the files that were handed to the system. */
  deleteSharedFiles: () => Promise<void>;
}
