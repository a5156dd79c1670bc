/** Joins the non-empty `facts` into one line. */
export function joinFacts(facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
