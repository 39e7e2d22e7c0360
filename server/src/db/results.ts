import pg from 'pg';

/** Returns the row of a statement that always produces one. */
export function getOnlyRow<Row extends pg.QueryResultRow>(result: pg.QueryResult<Row>): Row {
  const [row] = result.rows;
  if (!row) {
    throw new Error(`${result.command} returned 0 rows, expected 1`);
  }
  return row;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
