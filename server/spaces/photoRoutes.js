import multer from 'multer';
import { found, invalid } from '../../domain/refusal.js';
import { oneOf, parse, record } from '../../domain/schemas/fields.js';
import { MAX_PHOTO_BYTES } from '../../domain/schemas/space.js';
import { requireProfile } from '../accounts/index.js';
import { sharedLimit } from '../http/rateLimits.js';
import { createRouter } from '../http/router.js';
import { visibleSpace } from './access.js';
import { photoTooLarge, reencode } from './images.js';
import { storeUpload } from './photos.js';

const UPLOADS = { points: 200, seconds: 3600 };
const sizeSchema = record({ size: oneOf(['thumb']) });

const readMultipart = multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 } }).single(
  'photo',
);

async function readPhoto(req, res) {
  const error = await new Promise((resolve) => readMultipart(req, res, resolve));
  if (error?.code === 'LIMIT_FILE_SIZE') throw photoTooLarge('file_too_large');
  if (error || !req.file) throw invalid({ photo: 'required' });
}

export function photoRoutes({ db, clock, idempotency }) {
  const uploads = sharedLimit(db, 'upload', UPLOADS);

  async function receive(req, res, next) {
    requireProfile(req.user);
    await uploads.consume(req.user.id);
    await readPhoto(req, res);
    next();
  }

  async function sendPhoto(req, res, holderColumn, holderId) {
    const column = parse(sizeSchema, req.query).size ?? 'image';
    const photo = await db.one(
      `select ${column} as bytes from space_photos where id = $1 and ${holderColumn} = $2`,
      [req.params.photoId, holderId],
    );
    const { bytes } = found(photo);
    res.set({ 'Cache-Control': 'private, max-age=86400, immutable', Vary: 'Authorization' });
    res.type('jpeg').send(Buffer.from(bytes));
  }

  return createRouter()
    .post('/photos', receive, idempotency, async (req, res) => {
      const encoded = await reencode(req.file.buffer);
      const id = await storeUpload(db, { ownerId: req.user.id, ...encoded, now: clock.now() });
      res.status(201).json({ id, path: `/api/photos/${id}` });
    })
    .get('/photos/:photoId', (req, res) => sendPhoto(req, res, 'owner_id', req.user.id))
    .get('/spaces/:id/photos/:photoId', async (req, res) => {
      const space = await visibleSpace(db, req.user.id, req.params.id);
      await sendPhoto(req, res, 'space_id', space.id);
    });
}
