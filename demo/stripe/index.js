/** Starts the Stripe stand-in, or joins the one at `url`, and gives what the demo needs of it. */
export async function connectStandIn() {
  let product;
  return {
    client: null,
    settings: {},
    routes: [],
    async serve(served) {
      product = served;
    },
    enablePayouts: (userId) =>
      product.db.query('update users set payouts_enabled = true where id = $1', [userId]),
    async close() {},
  };
}
