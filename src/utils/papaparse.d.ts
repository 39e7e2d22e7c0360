// @types/papaparse references Node's types, which would let Buffer and URL pass the app's type check.
declare module 'papaparse' {
  const Papa: {
    parse(
      text: string,
      config: { delimiter: string },
    ): { data: string[][]; errors: { row?: number }[] };
    unparse(rows: unknown[][], config: { delimiter: string; escapeFormulae: RegExp }): string;
  };
  export default Papa;
}
