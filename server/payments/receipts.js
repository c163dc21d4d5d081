const BATCH = 1000;

/** Numbers the receipts that wait for it, oldest first, and gives how many there were. */
export async function numberReceipts(db) {
  if (!(await db.one('select 1 from receipts where number is null limit 1'))) return 0;
  return db.tx(async (tx) => {
    await tx.query("select pg_advisory_xact_lock(hashtext('receipts'))");
    const numbered = await tx.query(
      `update receipts r
       set number = (select coalesce(max(number), 0) from receipts) + waiting.place
       from (
         select payment_id, row_number() over (order by seq) as place
         from receipts where number is null order by seq limit ${BATCH}
       ) waiting
       where r.payment_id = waiting.payment_id returning 1`,
    );
    return numbered.length;
  });
}

/** The number of a booked payment's receipt, without waiting for the sweep. */
export async function receiptNumber(db, paymentId) {
  const { number } = await db.one('select number from receipts where payment_id = $1', [paymentId]);
  if (number) return number;
  await numberReceipts(db);
  return receiptNumber(db, paymentId);
}
