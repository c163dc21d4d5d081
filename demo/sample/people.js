import { createClient } from '../client.js';

/** Offered in one tap on the demo's sign-in page. */
export const SAMPLE_ACCOUNTS = [
  { role: 'driver', name: 'Dina Eksempel', email: 'dina@example.no' },
  { role: 'owner', name: 'Ola Eksempel', email: 'ola@example.no' },
  { role: 'admin', name: 'Astrid Eksempel', email: 'astrid@example.no' },
].map((account) => ({ ...account, password: 'eksempelpassord' }));

const NEIGHBOURS = ['Ingrid', 'Amir', 'Sigrid', 'Jonas', 'Linh', 'Magnus', 'Fatima', 'Henrik'];

/** The three accounts by role, and their `neighbours`: each an API client with a vehicle. */
export async function createPeople({ url, product, standIn }) {
  const { createUser, sessions } = product.features.accounts;
  let count = 0;

  async function person({ name, email, password, role }) {
    count += 1;
    const { id } = await createUser({
      displayName: name,
      phone: `+47${40_000_000 + count}`,
      email,
      password,
    });
    if (role !== 'driver') await standIn.enablePayouts(id);
    const client = createClient(url, await sessions.start(id));
    const car = { plate: `EL${10_000 + count * 1111}`, lengthCm: 428, heightCm: 157, isEv: true };
    return { ...client, id, vehicle: await client.post('/api/vehicles', car) };
  }

  const people = { neighbours: [] };
  for (const account of SAMPLE_ACCOUNTS) people[account.role] = await person(account);
  for (const name of NEIGHBOURS) people.neighbours.push(await person({ name: `${name} Eksempel` }));
  return people;
}
