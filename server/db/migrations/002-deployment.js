/** Facts that give the stored money its meaning, such as its currency. */
export const createDeploymentTable = (db) =>
  db.schema
    .createTable('deployment')
    .addColumn('name', 'text', (column) => column.notNull().primaryKey())
    .addColumn('value', 'text', (column) => column.notNull())
    .execute();
