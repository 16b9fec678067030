export const allRows = ({ db }, table) => db.selectFrom(table).selectAll().execute();

/** Sets columns directly, without the model that would. */
export const changeRow = ({ db }, table, { id }, columns) =>
  db.updateTable(table).set(columns).where("id", "=", id).execute();
