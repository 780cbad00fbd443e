export interface MediaStore {
  directory: string;
}

export function createMediaStore(directory: string): MediaStore {
  return {directory};
}
