/** Joins the facts of a subtitle, leaving out the absent ones. */
export function joinFacts(
  ...facts: (string | null | undefined | false)[]
): string {
  return facts.filter(Boolean).join(' · ');
}
