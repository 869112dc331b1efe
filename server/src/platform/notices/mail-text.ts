import { translator, type Translate } from '../texts.ts';
import { groupFacts } from './facts.ts';
import type { Letter, LetterButton, LetterFact, MailOptions } from './notice.ts';

/** A value of several lines is indented below its label. */
function formatLabelled(label: string, value: string, t: Translate): string {
  const prefix = t('common:label', { label });
  const lines = value.split(/\r?\n/);
  if (lines.length === 1) return `${prefix} ${value}`;
  return [prefix, ...lines.map(line => line && `  ${line}`)].join('\n');
}

function formatFacts(facts: LetterFact[], t: Translate): string {
  return groupFacts(facts)
    .map(group => {
      const lines = group.facts.flatMap(({ value, url }) => (url ? [value, url] : [value]));
      return formatLabelled(group.label, lines.join('\n'), t);
    })
    .join('\n');
}

export function renderMailText(
  { ensembleName, heading, paragraphs, facts, code, buttons, postscript, footnote }: Letter,
  { language, site, unsubscribe }: MailOptions,
): string {
  const t = translator(language);
  const formatLink = ({ label, url }: LetterButton): string => formatLabelled(label, url, t);
  const blocks = [
    ensembleName,
    heading,
    ...paragraphs,
    facts && formatFacts(facts, t),
    code,
    ...(buttons ?? []).map(formatLink),
    postscript && formatFacts(postscript, t),
    footnote,
    // "-- " is the signature separator of RFC 3676.
    `-- \n${site.label}`,
    unsubscribe && formatLink(unsubscribe),
  ];
  return blocks.filter(Boolean).join('\n\n');
}
