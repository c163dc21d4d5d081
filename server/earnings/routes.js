import { osloYear } from '../../domain/periods.js';
import { id, integer, parse, record, text } from '../../domain/schemas/fields.js';
import { listPage } from '../http/paging.js';
import { createRouter } from '../http/router.js';
import { writeCsv } from './csv.js';
import { amountsOf, linesIn, monthsOf, spacesIn, yearsOf } from './queries.js';

const querySchema = record({
  year: integer(2000, 2999),
  month: text(7).matches(/^2\d{3}-(0[1-9]|1[0-2])$/),
  spaceId: id(),
});

const presentSpace = (row) => ({ spaceId: row.spaceId, title: row.title, ...amountsOf([row]) });

const presentLine = (line) => ({
  bookingId: line.bookingId,
  spaceId: line.spaceId,
  spaceTitle: line.spaceTitle,
  start: line.startAt,
  end: line.endAt,
  amountOre: line.amountOre,
  state: line.state,
  waitingFor: line.status === 'failed' ? 'operator' : line.waitingFor,
  releaseAt: line.releaseAt,
  paidAt: line.paidAt,
});

export function earningsRoutes({ db, clock }) {
  function scopeOf(req) {
    const now = clock.now();
    const { year = osloYear(now), month, spaceId } = parse(querySchema, req.query);
    return { ownerId: req.user.id, now, year, period: month ?? String(year), spaceId };
  }

  const page = (key, query, present) => async (req, res) => {
    const scope = scopeOf(req);
    const fetch = (...bounds) => query(db, scope, ...bounds);
    res.json(await listPage(req.query, { key, fetch, present }));
  };

  return createRouter()
    .get('/earnings', async (req, res) => {
      const scope = scopeOf(req);
      const [months, years] = await Promise.all([monthsOf(db, scope), yearsOf(db, scope)]);
      res.json({ year: scope.year, years, ...amountsOf(months), months });
    })
    .get('/earnings/spaces', page({ earnedOre: 'integer', seq: 'integer' }, spacesIn, presentSpace))
    .get('/earnings/lines', page({ releaseAt: 'instant', seq: 'integer' }, linesIn, presentLine))
    .get('/earnings/csv', async (req, res) => {
      const scope = scopeOf(req);
      const { language } = await db.one('select language from users where id = $1', [req.user.id]);
      await writeCsv(db, scope, language, res.attachment(`${scope.period}.csv`));
    });
}
