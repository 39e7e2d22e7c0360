/** Formats in SQL, which is faster than pg's parser and gives the same text inside a JSON value. */
export function buildInstantSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
