export type PhotoSource = 'camera' | 'gallery';

export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
  byteCount: number;
}

export type PhotoPickResult =
  | {status: 'picked'; uri: string; mimeType: string}
  | {status: 'cancelled' | 'permissionDenied' | 'cameraUnavailable'};

export interface ResizeOptions {
  maxEdgePx: number;
  /** JPEG quality in [1, 100]. */
  quality: number;
}

export interface PhotoGateway {
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
  /** Writes an upright JPEG to the cache and never enlarges. Rejects when `uri` cannot be decoded. */
  resizePhoto: (uri: string, options: ResizeOptions) => Promise<LocalPhoto>;
}
