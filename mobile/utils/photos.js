import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS, PHOTO_SIDE } from '@naboplass/domain/schemas/space';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { isIntact, toFormPart } from '../platform/photoFile';
import { SERVER_URL } from '../platform/serverUrl';

const UPLOAD_TIMEOUT_MS = 60_000;

const refusal = (photo) => ({ code: 'invalid', fields: { photo } });

/** Lets the user choose up to `limit` photos, and gives their assets. */
export async function choosePhotos(limit) {
  const options = { mediaTypes: 'images', allowsMultipleSelection: true, selectionLimit: limit };
  const { assets } = await launchImageLibraryAsync(options).catch(() => {
    throw refusal('not_an_image');
  });
  return assets ?? [];
}

async function faultOf(asset) {
  if (asset.fileSize > MAX_PHOTO_BYTES) return 'file_too_large';
  if (asset.width * asset.height > MAX_PHOTO_PIXELS) return 'too_many_pixels';
  if (await isIntact(asset)) return null;
  return asset.width ? 'damaged_image' : 'not_an_image';
}

async function shrink({ uri, width, height }) {
  const side = width >= height ? 'width' : 'height';
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE) context.resize({ [side]: PHOTO_SIDE });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  context.release();
  image.release();
  return saved.uri;
}

// fetch cannot tell how much has been sent.
function send(body, token, onProgress) {
  return new Promise((resolve, reject) => {
    const request = new globalThis.XMLHttpRequest();
    request.open('POST', `${SERVER_URL}/api/photos`);
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    request.responseType = 'json';
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onloadend = () => {
      const { status, response } = request;
      if (status === 201) resolve(response.path);
      else reject(response?.error ?? { code: 'upload_failed' });
    };
    request.send(body);
  });
}

/** Checks, shrinks and uploads a chosen photo, and gives its path on the server. */
export async function uploadPhoto(asset, token, onProgress) {
  const fault = await faultOf(asset);
  if (fault) throw refusal(fault);
  const body = new FormData();
  body.append('photo', await toFormPart(await shrink(asset)));
  return send(body, token, onProgress);
}
