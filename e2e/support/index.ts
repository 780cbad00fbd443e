export {expect} from '@playwright/test';
export type {ApiUser} from '../../dev/api/ApiUser';
export {MONTEVIDEO_POSITION} from '../../dev/fakes/FakeDevice';
export {createPhotoFile} from './createPhotoFile';
export type {Device} from './Device';
export {generateEmail, test} from './fixtures';
