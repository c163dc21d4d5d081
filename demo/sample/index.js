/** Offered in one tap on the demo's sign-in page. */
export const SAMPLE_ACCOUNTS = [
  { role: 'driver', name: 'Dina Eksempel', email: 'dina@example.no' },
  { role: 'owner', name: 'Ola Eksempel', email: 'ola@example.no' },
  { role: 'admin', name: 'Astrid Eksempel', email: 'astrid@example.no' },
].map((account) => ({ ...account, password: 'eksempelpassord' }));

/** Fills a new demo database, through a server of its own that nobody else can reach yet. */
export async function seedSample({ product, standIn }) {
  for (const [i, { role, name, email, password }] of SAMPLE_ACCOUNTS.entries()) {
    const profile = { displayName: name, phone: `+474000000${i + 1}` };
    const { id } = await product.features.accounts.createUser({ ...profile, email, password });
    if (role === 'owner') await standIn.enablePayouts(id);
  }
}
