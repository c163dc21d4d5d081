import sharp from 'sharp';

/** A JPEG of one colour, as a sharp pipeline. */
export const plainPhoto = (width, height, background = '#555') =>
  sharp({ create: { width, height, channels: 3, background } }).jpeg();

/** What a phone held upright saves: a blue sky lying on its left side, a turn tag and a position. */
export async function sidewaysPhoto() {
  const sky = await plainPhoto(1000, 1500, '#7bf').toBuffer();
  return plainPhoto(2000, 1500)
    .composite([{ input: sky, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 54/1 50/1' } })
    .toBuffer();
}
