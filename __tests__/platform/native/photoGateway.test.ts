import {NativeModules} from 'react-native';

const picker = {launchCamera: jest.fn(), launchImageLibrary: jest.fn()};
const resizer = {createResizedImage: jest.fn()};
Object.assign(NativeModules, {ImagePicker: picker, ImageResizer: resizer});
const {photoGateway} = jest.requireActual('../../../src/platform/native/photoGateway');

const uri = 'file:///cache/photo';

function mockPickerResponse(launchPicker, response) {
  launchPicker.mockImplementationOnce((_options, callback) => callback(response));
}

it.each([
  ['image/png', 'image/png'],
  ['image/jpg', 'image/jpeg'],
  ['image/heif', 'image/heic'],
  [undefined, 'application/octet-stream'],
])('reports a gallery photo of type %s as %s', async (type, mimeType) => {
  mockPickerResponse(picker.launchImageLibrary, {assets: [{uri, type}]});
  expect(await photoGateway.pickPhoto('gallery')).toEqual({status: 'picked', uri, mimeType});
});

it.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'permissionDenied'],
  [{errorCode: 'camera_unavailable'}, 'cameraUnavailable'],
])('maps the camera response %j to %s', async (response, status) => {
  mockPickerResponse(picker.launchCamera, response);
  expect(await photoGateway.pickPhoto('camera')).toEqual({status});
});

it('rejects for errorCode others', async () => {
  mockPickerResponse(picker.launchCamera, {errorCode: 'others', errorMessage: 'Activity error'});
  await expect(photoGateway.pickPhoto('camera')).rejects.toThrow('Activity error');
});

it('resizes to a JPEG without enlarging it or keeping its metadata', async () => {
  const resized = {uri: 'file:///cache/resized.jpg', width: 1600, height: 1200};
  resizer.createResizedImage.mockResolvedValue({...resized, size: 420_000});

  const photo = await photoGateway.resizePhoto(uri, {maxEdgePx: 1600, quality: 80});

  expect(photo).toEqual({...resized, byteCount: 420_000});
  const expectedArguments = [uri, 1600, 1600, 'JPEG', 80, 'contain', true, 0, null, false];
  expect(resizer.createResizedImage).toHaveBeenCalledWith(...expectedArguments);
});

it('rejects when the photo cannot be decoded', async () => {
  resizer.createResizedImage.mockRejectedValue(new Error('Unable to load source image'));
  await expect(photoGateway.resizePhoto(uri, {maxEdgePx: 1600, quality: 80})).rejects.toThrow(
    'Unable to load source image',
  );
});
