import { WEEK } from '../../domain/time.js';
import { createActivity } from './activity.js';
import { createNeighbourhood } from './neighbourhood.js';
import { createPeople } from './people.js';
import { SAMPLE_ADDRESSES } from './streets.js';

export { SAMPLE_ACCOUNTS } from './people.js';

/** Fills a new demo database through the product's own API, as if it had been in use for weeks. */
export async function seedSample(demo) {
  const { clock, features } = demo.product;
  const now = +clock.now();
  await features.gazetteer.addAddresses(SAMPLE_ADDRESSES);
  clock.stopAt(now - 10 * WEEK);
  const people = await createPeople(demo);
  await createActivity(demo, { people, now, ...(await createNeighbourhood(people)) });
  clock.resume();
}
