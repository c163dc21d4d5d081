import { invalid } from '../../domain/refusal.js';
import { isId } from '../../domain/schemas/fields.js';
import { DAY } from '../../domain/time.js';

const MAX_WAITING_UPLOADS = 60;
const UPLOAD_LIFE = 30 * DAY;

/** Keeps an upload until a space takes it, and gives its id. The oldest make room for new ones. */
export async function storeUpload(db, { ownerId, image, thumb, now }) {
  const { id } = await db.one(
    'insert into space_photos (owner_id, image, thumb, created_at) values ($1, $2, $3, $4) returning id',
    [ownerId, image, thumb, now],
  );
  await db.query(
    `delete from space_photos where space_id is null and id in (
       select id from space_photos where owner_id = $1 and space_id is null
       order by seq desc offset $2
     )`,
    [ownerId, MAX_WAITING_UPLOADS],
  );
  return id;
}

export async function forgetOldUploads(db, now) {
  const forgotten = await db.query(
    'delete from space_photos where space_id is null and created_at <= $1 returning id',
    [new Date(now - UPLOAD_LIFE)],
  );
  return forgotten.length;
}

async function takePhoto(tx, space, photoId) {
  const params = [photoId, space.ownerId, space.id];
  const taken = await tx.one(
    `update space_photos set space_id = $3
     where id = $1 and owner_id = $2 and coalesce(space_id, $3) = $3 returning id`,
    params,
  );
  return (
    taken ??
    tx.one(
      `insert into space_photos (owner_id, space_id, image, thumb, created_at)
       select owner_id, $3, image, thumb, created_at from space_photos
       where id = $1 and owner_id = $2 returning id`,
      params,
    )
  );
}

/**
 * Makes these paths a space's photos, in order, and deletes the rest. A path is an upload, one of
 * the space's own photos, or one from another of the owner's spaces, which is copied.
 */
export async function setPhotos(tx, space, paths) {
  const photoIds = [];
  for (const id of new Set(paths.map((path) => path.split('/').at(-1)))) {
    const photo = isId(id) && (await takePhoto(tx, space, id));
    if (!photo) throw invalid({ photos: 'unknown_photo' });
    photoIds.push(photo.id);
  }
  const params = [space.id, photoIds];
  await tx.query('delete from space_photos where space_id = $1 and id <> all($2)', params);
  await tx.query('update spaces set photo_ids = $2 where id = $1', params);
}
