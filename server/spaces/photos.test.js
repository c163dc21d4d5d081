import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES } from '../../domain/schemas/space.js';
import { plainPhoto, sidewaysPhoto } from '../../testing/photos.js';
import { assertRefused, startTestServer } from '../../testing/server.js';
import { stay } from '../../testing/world.js';

const world = await startTestServer({ now: '2027-02-01 12:00' });

function upload(user, bytes) {
  const form = new FormData();
  form.set('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return user.send('POST', '/api/photos', form);
}

const uploaded = async (user, width = 40) =>
  (await upload(user, await plainPhoto(width, 30).toBuffer())).body.path;

async function download(user, path) {
  const headers = { Authorization: `Bearer ${user.token}` };
  const response = await fetch(world.url + path, { headers });
  assert.equal(response.status, 200);
  return { headers: response.headers, image: sharp(await response.arrayBuffer()) };
}

const widthsOf = (user, paths) =>
  Promise.all(
    paths.map(async (path) => (await (await download(user, path)).image.metadata()).width),
  );

const freeSpace = (owner, fields) => world.space(owner, { priceOrePerHour: 0, ...fields });

test('a sideways phone photo comes back upright and without its position', async () => {
  const [owner, viewer] = [await world.user(), await world.user()];
  const original = await sidewaysPhoto();
  const GPS_TAG = Buffer.from([0x25, 0x88]);
  assert.ok((await sharp(original).metadata()).exif.includes(GPS_TAG));
  const { photos } = await freeSpace(owner, {
    photos: [(await upload(owner, original)).body.path],
  });

  for (const [query, size] of [
    ['', [1200, 1600]],
    ['?size=thumb', [360, 480]],
  ]) {
    const { headers, image } = await download(viewer, photos[0] + query);
    const { width, height, exif, xmp, orientation } = await image.metadata();
    assert.deepEqual([width, height], size);
    assert.deepEqual([exif, xmp, orientation], [undefined, undefined, undefined]);
    const pixels = await image.raw().toBuffer();
    assert.ok(pixels[2] > 200 && pixels.at(-1) < 100, 'the sky is at the top');
    assert.match(headers.get('Cache-Control'), /^private/);
  }
});

test('what is no whole image, or is past a limit, is refused with its reason', async () => {
  const owner = await world.user();
  const [jpeg, png] = [await sidewaysPhoto(), await plainPhoto(900, 900).png().toBuffer()];
  const paddedTo = (length) => Buffer.concat([jpeg], length);
  const refusals = [
    ['Dear neighbour', 400, 'not_an_image'],
    ['', 400, 'not_an_image'],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 400, 'not_an_image'],
    [jpeg.subarray(0, 20), 400, 'damaged_image'],
    [jpeg.subarray(0, jpeg.length / 2), 400, 'damaged_image'],
    [png.subarray(0, png.length / 2), 400, 'damaged_image'],
    [paddedTo(MAX_PHOTO_BYTES + 1), 413, 'file_too_large'],
    [await plainPhoto(10_000, 5001).toBuffer(), 413, 'too_many_pixels'],
  ];
  for (const [bytes, status, photo] of refusals) {
    const code = status === 400 ? 'invalid' : 'too_large';
    await assertRefused(upload(owner, bytes), status, code, { photo });
  }
  await assertRefused(owner.send('POST', '/api/photos', {}), 400, 'invalid', { photo: 'required' });
  for (const atLimit of [paddedTo(MAX_PHOTO_BYTES), await plainPhoto(10_000, 5000).toBuffer()]) {
    assert.equal((await upload(owner, atLimit)).status, 201);
  }
});

test('photos are reordered and removed, six at most', async () => {
  const owner = await world.user();
  const uploads = await Promise.all([1, 2, 3, 4, 5, 6, 7].map((n) => uploaded(owner, n * 10)));
  const { id, photos } = await freeSpace(owner, { photos: uploads.slice(0, 3) });
  const path = `/api/spaces/${id}`;
  const edited = await owner.patch(path, { photos: [photos[2], uploads[3], photos[0]] });
  assert.deepEqual(await widthsOf(owner, edited.photos), [30, 40, 10]);
  await assertRefused(owner.send('GET', photos[1]), 404, 'not_found');
  await assertRefused(owner.send('PATCH', path, { photos: uploads }), 400, 'invalid', {
    photos: 'too_many',
  });
});

test('a duplicate keeps its photos when the first space drops them', async () => {
  const owner = await world.user();
  const first = await freeSpace(owner, { photos: [await uploaded(owner, 50)] });
  const copy = await freeSpace(owner, { photos: first.photos });
  await owner.patch(`/api/spaces/${first.id}`, { photos: [] });
  assert.deepEqual(await widthsOf(owner, copy.photos), [50]);
});

test('a removed space’s photos are deleted, unless a driver’s booking shows them', async () => {
  const [owner, driver] = [await world.user(), await world.driver()];
  const uploads = [await uploaded(owner), await uploaded(owner, 60)];
  const spaces = await Promise.all(uploads.map((path) => freeSpace(owner, { photos: [path] })));
  const booking = await world.book(driver, spaces[1], stay('2027-02-08 10:00', '2027-02-08 11:00'));
  for (const { id } of spaces) await owner.delete(`/api/spaces/${id}`);
  await assertRefused(owner.send('GET', uploads[0]), 404, 'not_found');
  assert.deepEqual(await widthsOf(driver, [booking.space.photo]), [60]);
});

test('nobody else changes or takes an owner’s photos, or sees a private space’s', async () => {
  const [owner, other] = [await world.user(), await world.user()];
  const waiting = await uploaded(owner);
  const { id: marketplaceId } = await world.marketplace(owner, { visibility: 'private' });
  const hidden = await freeSpace(owner, { marketplaceId, photos: [await uploaded(owner)] });
  const shown = await freeSpace(owner, { photos: [await uploaded(owner)] });
  const own = await freeSpace(other);

  const setPhotos = ({ id }, photos) => other.send('PATCH', `/api/spaces/${id}`, { photos });
  await assertRefused(setPhotos(shown, []), 403, 'forbidden');
  await assertRefused(setPhotos(hidden, []), 404, 'not_found');
  for (const path of [waiting, shown.photos[0], 'https://example.com/a.jpg']) {
    await assertRefused(setPhotos(own, [path]), 400, 'invalid', { photos: 'unknown_photo' });
  }
  const underOwnSpace = hidden.photos[0].replace(hidden.id, own.id);
  for (const path of [waiting, hidden.photos[0], underOwnSpace]) {
    await assertRefused(other.send('GET', path), 404, 'not_found');
  }
});

test('an upload that no space takes is forgotten after 30 days', async () => {
  const owner = await world.user();
  const waiting = await uploaded(owner);
  const { photos } = await freeSpace(owner, { photos: [await uploaded(owner)] });
  await world.setClock('2027-03-03 11:59');
  await download(owner, waiting);
  await world.setClock('2027-03-03 12:00');
  await assertRefused(owner.send('GET', waiting), 404, 'not_found');
  await download(owner, photos[0]);
});
