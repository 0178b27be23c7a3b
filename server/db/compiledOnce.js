class Slot {
  constructor(index) {
    this.index = index;
  }
}

/**
 * Turns `build(db, ...values)`, a query whose shape never varies, into `(db, ...values) => first row`.
 * Building a query takes longer than running it, so `build` is called once a database, with slots for values.
 */
export const compiledOnce = (build) => {
  const slots = Array.from({ length: build.length - 1 }, (_, index) => new Slot(index));
  const byDatabase = new WeakMap();
  return async (db, ...values) => {
    // A database and its transactions share one adapter.
    const { adapter } = db.getExecutor();
    if (!byDatabase.has(adapter)) byDatabase.set(adapter, build(db, ...slots).compile());
    const query = byDatabase.get(adapter);
    const parameters = query.parameters.map((value) => (value instanceof Slot ? values[value.index] : value));
    return (await db.executeQuery({ ...query, parameters })).rows[0];
  };
};
