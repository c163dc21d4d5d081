import pLimit from 'p-limit';
import { Refusal, invalid } from '../../domain/refusal.js';
import { MAX_PHOTO_PIXELS, PHOTO_SIDE } from '../../domain/schemas/space.js';

const THUMB_SIDE = 480;

// JPEG, PNG and WebP. No other of libvips's parsers is shown an upload.
const SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

// A 50-megapixel PNG takes 200 MB to decode.
const inTurn = pLimit(2);

function refuseAsDamaged() {
  throw invalid({ photo: 'damaged_image' });
}

export const photoTooLarge = (reason) =>
  new Refusal('too_large', 'a photo may be at most 15 MB and 50 megapixels', {
    fields: { photo: reason },
  });

/** An upload as `{image, thumb}`: upright JPEGs with none of its metadata. */
export async function reencode(upload) {
  if (!SIGNATURE.test(upload.toString('hex', 0, 12))) throw invalid({ photo: 'not_an_image' });
  // Loaded on first use, so that commands and start-up do not wait for libvips.
  const { default: sharp } = await import('sharp');
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsDamaged);
  if (width * height > MAX_PHOTO_PIXELS) throw photoTooLarge('too_many_pixels');

  const shrink = (bytes, side) =>
    sharp(bytes, { autoOrient: true, failOn: 'error' })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .toBuffer();
  return inTurn(async () => {
    const image = await shrink(upload, PHOTO_SIDE).catch(refuseAsDamaged);
    return { image, thumb: await shrink(image, THUMB_SIDE) };
  });
}
