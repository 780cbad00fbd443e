import {endpoints, type UploadedPhoto} from '@nowish/contract';
import type {FileGateway} from '../platform/FileGateway';
import type ApiClient from './ApiClient';

export default class MediaService {
  constructor(
    private readonly apiClient: ApiClient,
    private readonly fileGateway: FileGateway,
  ) {}

  async uploadPhoto(
    uri: string,
    onUploadProgress: (fraction: number) => void,
  ): Promise<UploadedPhoto> {
    const data = await this.fileGateway.createUploadForm('file', uri);
    return this.apiClient.request(endpoints.uploadPhoto, undefined, {data, onUploadProgress});
  }
}
