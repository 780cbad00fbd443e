import {uploadedPhotoSchema} from '../schemas/media';
import type {EndpointGroup} from './endpoint';

export const mediaEndpoints = {
  uploadPhoto: {
    method: 'POST',
    path: '/media',
    summary: 'Upload a photo as the multipart field "file"',
    access: 'account',
    status: 201,
    response: uploadedPhotoSchema,
  },
} as const satisfies EndpointGroup;
