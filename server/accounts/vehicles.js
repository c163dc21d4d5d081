import { Refusal, found, invalid } from '../../domain/refusal.js';
import { vehicleChangeSchema, vehicleSchema } from '../../domain/schemas/account.js';
import { parse } from '../../domain/schemas/fields.js';
import { insertRow, updateRow } from '../db/columns.js';
import { isUniqueViolation } from '../db/errors.js';
import { listPage } from '../http/paging.js';
import { createRouter } from '../http/router.js';

const MAX_VEHICLES = 20;

const presentVehicle = ({ id, userId, plate, lengthCm, heightCm, isEv }) => ({
  id,
  userId,
  plate,
  lengthCm,
  heightCm,
  isEv,
});

/** One of the user's own vehicles, or a `not_found` refusal. */
export const ownVehicle = async (db, userId, vehicleId) =>
  found(await db.one('select * from vehicles where id = $1 and user_id = $2', [vehicleId, userId]));

function refuseRepeatedPlate(error) {
  throw isUniqueViolation(error) ? invalid({ plate: 'plate_taken' }) : error;
}

export function vehicleRoutes({ db }) {
  return createRouter()
    .get('/vehicles', async (req, res) => {
      const fetch = (limit, after) =>
        db.query('select * from vehicles where user_id = $1 and seq > $2 order by seq limit $3', [
          req.user.id,
          after ?? 0,
          limit,
        ]);
      res.json(
        await listPage(req.query, { key: { seq: 'integer' }, fetch, present: presentVehicle }),
      );
    })
    .post('/vehicles', async (req, res) => {
      const input = parse(vehicleSchema, req.body);
      const { count } = await db.one('select count(*) from vehicles where user_id = $1', [
        req.user.id,
      ]);
      if (count >= MAX_VEHICLES)
        throw new Refusal('over_limit', `at most ${MAX_VEHICLES} vehicles`);
      const vehicle = await insertRow(db, 'vehicles', { ...input, userId: req.user.id }).catch(
        refuseRepeatedPlate,
      );
      res.status(201).json(presentVehicle(vehicle));
    })
    .patch('/vehicles/:id', async (req, res) => {
      const { id } = await ownVehicle(db, req.user.id, req.params.id);
      const changes = parse(vehicleChangeSchema, req.body);
      const vehicle = await updateRow(db, 'vehicles', id, changes).catch(refuseRepeatedPlate);
      res.json(presentVehicle(found(vehicle)));
    })
    .delete('/vehicles/:id', async (req, res) => {
      const { id } = await ownVehicle(db, req.user.id, req.params.id);
      await db.query('delete from vehicles where id = $1', [id]);
      res.status(204).end();
    });
}
