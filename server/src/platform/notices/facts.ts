import type { LetterFact } from './notice.ts';

export interface FactGroup {
  label: string;
  facts: LetterFact[];
}

/** Groups consecutive facts that have the same label, so that a list shows its label once. */
export function groupFacts(facts: LetterFact[]): FactGroup[] {
  const groups: FactGroup[] = [];
  for (const fact of facts) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.label === fact.label) lastGroup.facts.push(fact);
    else groups.push({ label: fact.label, facts: [fact] });
  }
  return groups;
}
