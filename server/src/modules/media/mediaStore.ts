import {mkdir, readFile, rm} from 'node:fs/promises';
import path from 'node:path';
import type {PhotoVariant} from '@nowish/contract';
import writeFileAtomic from 'write-file-atomic';
import {DependencyUnavailableError} from '../../errors';

export type Rendition = PhotoVariant | 'full';

export interface MediaStore {
  writePhoto(mediaId: string, renditions: Record<Rendition, Buffer>): Promise<void>;
  readPhoto(mediaId: string, rendition: Rendition): Promise<Buffer>;
  /** Succeeds when the photo is already absent. */
  deletePhoto(mediaId: string): Promise<void>;
}

function throwUnavailable(cause: unknown): never {
  throw new DependencyUnavailableError('Media directory', cause);
}

export function createMediaStore(directory: string): MediaStore {
  // Two levels of id prefixes keep every directory small.
  function getPhotoDirectory(mediaId: string): string {
    return path.join(directory, mediaId.slice(0, 2), mediaId.slice(2, 4), mediaId);
  }

  function getFilePath(mediaId: string, rendition: string): string {
    return path.join(getPhotoDirectory(mediaId), `${rendition}.jpg`);
  }

  return {
    async writePhoto(mediaId, renditions) {
      await mkdir(getPhotoDirectory(mediaId), {recursive: true}).catch(throwUnavailable);
      await Promise.all(
        Object.entries(renditions).map(([rendition, bytes]) =>
          writeFileAtomic(getFilePath(mediaId, rendition), bytes),
        ),
      ).catch(throwUnavailable);
    },
    readPhoto: (mediaId, rendition) =>
      readFile(getFilePath(mediaId, rendition)).catch(throwUnavailable),
    deletePhoto: mediaId =>
      rm(getPhotoDirectory(mediaId), {recursive: true, force: true}).catch(throwUnavailable),
  };
}
