export type Variants<Variant> = [Variant, ...Variant[]];

/** Returns the same variant for a record on every phone. The last digits of the UUID `id` decide. */
export function selectVariant<Variant>(variants: Variants<Variant>, id: string): Variant {
  return variants[parseInt(id.slice(-4), 16) % variants.length] ?? variants[0];
}
