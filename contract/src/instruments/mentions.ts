import type { Meaning, Whole } from './aliases.ts';
import { lookUpPhrase } from './lexicon.ts';
import { isOtherNumber, numbersBefore, numbersFrom } from './numbers.ts';
import type { Clef, Key, PartName } from './readings.ts';
import { gapAt, isJoiner, opensPhrase, type Token } from './tokens.ts';
import { GAP } from './words.ts';

/** One name in a text, with the numbers, key and clef around it. `start` and `end` count tokens. */
export interface Mention {
  name: Token & { kind: 'name' };
  details: Omit<PartName, 'instrument'>;
  start: number;
  end: number;
  doubtful: boolean;
}

const WHOLES: readonly Meaning[] = ['score', 'sheet', 'choir', 'all_parts'] satisfies Whole[];

const EUPHONIUMS: readonly Meaning[] = ['baritone', 'baritone?', 'euphonium'];
const LOW_BRASS: readonly Meaning[] = [...EUPHONIUMS, 'trombone', 'tuba', 'bass?'];
/** Only horns are paired first with third and second with fourth, as in "Horn 13". */
const HORNS: readonly Meaning[] = ['horn', 'horn?', 'cor?'];
const HORN_PAIR = /^(13|24)$/;
/** A big band's "lead" is the first of these. */
const LEAD_PLAYERS: readonly Meaning[] = ['alto?', 'alto_sax', 'trumpet', 'trombone'];
/** After these, "Alt" is the alto. */
const HAS_ALTO: readonly Meaning[] = [
  'sax?',
  'soprano?',
  'mezzo_soprano',
  'alt?',
  'tenor?',
  'vocals',
  'soprano',
];
const SIZED_FAMILIES: readonly Meaning[] = ['sax?', 'clarinet', 'trombone'];
/** Keys of natural brass that no role states. They are skipped, to reach the part's number. */
const RARE_KEY = /^(h|si|as|ab|lab|des|fis)$/;
/** Beside an instrument and a number, "voice" means a part and no singer. */
const VOICE_AS_PART = /^(voice|voix|voz|voce)$/;
/** Pairs of notes that also abbreviate the English horn and the double bass. */
const TIMPANI_TUNING = /^(eh|db)$/;
const RECORDER_SIZE = /^(soprano|alto|tenor|bass)$/;
/** Before a name, these are articles and pronouns more often than keys. */
const NO_KEY_BEFORE = /^(la|do|re|mi|sol|e)$/;
/** Keys that would change the instrument, and also open titles: "Clarinete Mi Tierra". */
const KEY_OR_WORD = /^(e|mi|g|sol)$/;
/** Before these English names, "E" is an E♭ that lost its sign, and no Italian "and". */
const E_FLAT_NAME = /^(clarinet|cornet|tuba)$/;

export function isWhole(meaning: Meaning): meaning is Whole {
  return WHOLES.includes(meaning);
}

/** Whether a number or key leans on the name after it, as in "Flute - 2nd Oboe". */
function opensNextName(tokens: readonly Token[], at: number): boolean {
  const [outer, inner] = [gapAt(tokens, at), gapAt(tokens, at + 1)];
  const leads = /^\d(st|nd|rd|th)$/.test(tokens[at]?.text ?? '');
  return tokens[at + 1]?.kind === 'name' && (inner < outer || (leads && inner === outer));
}

/** Whether a name only qualifies the one before it, as in "Trompeta voz 2" or "Corno in B basso". */
function isQualifier({ name, details }: Mention, token: Token, next: Token | undefined): boolean {
  // "Recorder 1 (Treble, Tenor)" lists the sizes that one player needs.
  if (name.meaning === 'recorder' && RECORDER_SIZE.test(token.text)) return token.gap < GAP.dash;
  if (token.gap === GAP.dash || /[,&+/]/.test(token.separator)) return false;
  if (name.meaning === 'timpani') return TIMPANI_TUNING.test(token.text);
  if (VOICE_AS_PART.test(token.text)) return details.numbers.length > 0 || next?.kind === 'number';
  return HORNS.includes(name.meaning) && Boolean(details.key) && /^(alto|basso)$/.test(token.text);
}

/** "Trumpet Alt" is an alternative or, in German, old part. "Messe mit Orgel Alt" is for the altos. */
function isAlternativeMark({ name, start, end }: Mention, tokens: readonly Token[]): boolean {
  const previous = tokens[start - 1];
  if (tokens[end]?.text !== 'alt' || previous?.kind === 'for' || isJoiner(previous)) return false;
  return !HAS_ALTO.includes(name.meaning) && !isWhole(name.meaning);
}

/** A clef without the word for it: "Tuba Fa", "Baritone Treble", "Euphonium (bass)". */
function getBareClef({ name }: Mention, { text, separator }: Token): Clef | undefined {
  if (!LOW_BRASS.includes(name.meaning)) return undefined;
  if (text === 'sol' || text === 'treble') return 'treble';
  const isBassClef =
    text === 'bass' && separator.includes('(') && EUPHONIUMS.includes(name.meaning);
  return text === 'fa' || isBassClef ? 'bass' : undefined;
}

/** Across a comma or dash, only a catalogue's order makes one name: "Sax - Tenor", "Clarinet, Bass". */
function mayCompleteName({ name }: Mention, token: Mention['name'], inFileName: boolean): boolean {
  if (/[&+/]/.test(token.separator) || isWhole(token.meaning)) return false;
  if (token.gap < GAP.dash && !token.separator.includes(',')) return true;
  return (
    inFileName &&
    name.gap > GAP.space &&
    SIZED_FAMILIES.includes(name.meaning) &&
    token.meaning.endsWith('?')
  );
}

/** Takes in the part numbers after the name, and returns how many tokens they span. */
function takeNumbers(mention: Mention, tokens: readonly Token[]): number {
  const { name, details, end: start } = mention;
  const [token, next] = [tokens[start], tokens[start + 1]];
  if (token?.kind !== 'number' || isOtherNumber(tokens, start, name.meaning)) return 0;
  const isHorn = HORNS.includes(name.meaning);
  if (HORN_PAIR.test(token.text) && !isHorn) return 0;
  const pair = next?.kind === 'number' ? [...token.values, ...next.values] : [];
  if (isHorn && next && next.gap < GAP.comma && HORN_PAIR.test(pair.join(''))) {
    details.numbers = pair;
    // "Horn 1-3" is a pair in some libraries and a range in others.
    mention.doubtful = next.separator === '-';
    return 2;
  }
  const { numbers, end } = numbersFrom(tokens, start);
  details.numbers = numbers;
  // "1 of 2" counts pages in English, and offers a choice in Dutch.
  mention.doubtful = next?.text === 'of' && numbers.length > 1;
  return end - start;
}

/** Takes in one more detail after the name, and returns how many tokens it spans. */
function takeDetail(mention: Mention, tokens: readonly Token[], inFileName: boolean): number {
  const { details, end: at } = mention;
  const [token, next] = [tokens[at], tokens[at + 1]];
  if (!token || opensNextName(tokens, at)) return 0;
  // "Clarinet No. 2", "Clarinete principal y 1º"
  const leadsToNumber = /^n[or]?$/.test(token.text) || (details.solo && isJoiner(token));
  if (leadsToNumber && next?.kind === 'number' && token.gap < GAP.dash) return 1;
  // "Trumpet in C or Bb 2"
  if (
    details.key &&
    token.kind === 'and' &&
    next?.kind === 'key' &&
    tokens[at + 2]?.kind !== 'name'
  )
    return 2;
  const opensTitle = opensPhrase(tokens, at);
  const clef = opensTitle ? undefined : getBareClef(mention, token);
  if (clef) {
    details.clef = clef;
    return 1;
  }

  switch (token.kind) {
    case 'number':
      return details.numbers.length > 0 || opensTitle ? 0 : takeNumbers(mention, tokens);
    case 'in':
      if (RARE_KEY.test(next?.text ?? '')) return 2;
      if (next?.kind !== 'key') return 0;
      details.key = next.key;
      return 2;
    case 'key':
      if (
        opensTitle ||
        (KEY_OR_WORD.test(token.text) && next?.kind === 'word' && next.gap <= GAP.space)
      )
        return 0;
      if (next?.kind === 'name' && (isJoiner(token) || isWhole(mention.name.meaning))) return 0;
      details.key ??= token.key;
      return 1;
    case 'clef':
      details.clef = token.clef;
      return 1;
    case 'solo':
      if (opensTitle) return 0;
      details.solo = true;
      return 1;
    case 'filler':
      return 1;
    case 'word':
      // "Si♭" without its sign
      if (token.text !== 'si' || next?.kind === 'word') return 0;
      details.key ??= 'Bb';
      return 1;
    case 'name': {
      if (isQualifier(mention, token, next) || isAlternativeMark(mention, tokens)) return 1;
      // "Sax 1 alto", "Clarinet Bb bass"
      const whole =
        mayCompleteName(mention, token, inFileName) && lookUpPhrase(mention.name.text + token.text);
      const needsBoth =
        [token, mention.name].some(name => name.meaning === 'sax?') || details.numbers.length === 0;
      if (!whole || whole.kind !== 'name') return 0;
      // "Trombone 3 (Bass)" is the third trombone and no tuba; "Flute 2 (Piccolo)" is both.
      if (!needsBoth) return token.meaning.endsWith('?') ? 1 : 0;
      mention.name = { ...mention.name, ...whole, text: mention.name.text + token.text };
      return 1;
    }
    default:
      return 0;
  }
}

function keyBefore(tokens: readonly Token[], at: number): Key | undefined {
  const [before, token, next] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  if (token?.text === 'petit' && next?.text === 'bugle') return 'Eb';
  if (token?.kind !== 'key' || before?.kind === 'in') return undefined;
  // "Minuet G Flute" is no alto flute.
  if (token.text === 'g' && token.gap <= gapAt(tokens, at + 1)) return undefined;
  const isEFlat = token.text === 'e' && E_FLAT_NAME.test(next?.text ?? '');
  if (NO_KEY_BEFORE.test(token.text) && !isEFlat) return undefined;
  // A lone letter may be the title's, as in "Op. 35b Bass".
  const leansOnTitle =
    token.text.length === 1 && token.gap < gapAt(tokens, at + 1) && !token.separator.includes('.');
  return leansOnTitle ? undefined : token.key;
}

function takeDetailsBefore(
  mention: Mention,
  tokens: readonly Token[],
  floor: number,
  inFileName: boolean,
): void {
  const { details } = mention;
  while (mention.start > floor && gapAt(tokens, mention.start) < GAP.comma) {
    const at = mention.start - 1;
    const token = tokens[at];
    const key = keyBefore(tokens, at);
    if (key) {
      details.key ??= key;
      mention.start = at;
    } else if (token?.kind === 'solo') {
      details.solo = true;
      mention.start = at;
    } else if (token?.text === 'lead' && LEAD_PLAYERS.includes(mention.name.meaning)) {
      if (details.numbers.length === 0) details.numbers = [1];
      mention.start = at;
    } else if (isJoiner(token) && tokens[at - 1]?.kind === 'solo' && at > floor) {
      mention.start = at;
    } else {
      const found =
        details.numbers.length === 0 &&
        numbersBefore(tokens, mention.start, mention.name, inFileName);
      if (!found || found.start < floor || (found.doubtful && details.solo)) return;
      details.numbers = found.numbers;
      mention.start = found.start;
      mention.doubtful = found.doubtful;
    }
  }
}

export function findMentions(tokens: readonly Token[], inFileName: boolean): Mention[] {
  const mentions: Mention[] = [];
  let floor = 0;
  tokens.forEach((name, at) => {
    if (name.kind !== 'name' || at < floor) return;
    const mention: Mention = {
      name,
      details: { numbers: [] },
      start: at,
      end: at + 1,
      doubtful: false,
    };
    for (let taken = 1; taken > 0; mention.end += taken)
      taken = takeDetail(mention, tokens, inFileName);
    takeDetailsBefore(mention, tokens, floor, inFileName);
    mentions.push(mention);
    floor = mention.end;
  });
  return mentions;
}
