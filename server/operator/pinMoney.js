const firstRow = (db, table) => db.selectFrom(table).selectAll().limit(1).executeTakeFirst();

const anyRowIn = async (db, tables) =>
  (await Promise.all(tables.map((table) => firstRow(db, table)))).some(Boolean);

const anyBankAccount = (db) =>
  db.selectFrom('cleaners').select('id').where('payoutAccountId', 'is not', null).limit(1).executeTakeFirst();

// `found` reads the fact from a database that only the demo has used, and so has nothing pinned.
const FACTS = {
  currency: {
    isInUse: (db) => anyRowIn(db, ['packages', 'extras', 'jobs', 'ledger']),
    found: async (db) => (await firstRow(db, 'jobs'))?.currency,
    refusal: (held, wanted) => `This database holds money in ${held}, so CURRENCY cannot become ${wanted}.`,
  },
  payments: {
    isInUse: async (db) => (await anyRowIn(db, ['jobs', 'ledger'])) || anyBankAccount(db),
    found: async (db) => (await firstRow(db, 'sandboxRecords')) && 'test',
    refusal: (held, wanted) =>
      `This database holds ${held} money, so PAYMENTS cannot become a ${wanted} provider. Use another database.`,
  },
};

const pin = async (db, name, value) => {
  const { isInUse, found, refusal } = FACTS[name];
  const pinned = await db
    .selectFrom('deployment')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  const held = pinned?.value ?? (await found(db)) ?? value;
  if (held !== value && (await isInUse(db))) throw new Error(refusal(held, value));
  await db
    .insertInto('deployment')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
};

/**
 * Records `{ currency, payments }`, the latter being `test` or `real`, and refuses to change either under
 * stored money: old amounts would be read in a new currency, or test earnings be paid out for real.
 */
export const pinMoney = async (db, facts) => {
  for (const [name, value] of Object.entries(facts)) await pin(db, name, value);
};
