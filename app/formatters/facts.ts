/** One line of short facts, such as "19:30 · School hall", without those that are missing. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
