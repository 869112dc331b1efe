import type { Clef, Key } from './readings.ts';

// The words around an instrument's name, spelled as in aliases.ts.

export const ORDINALS = [
  'first premier premiere premiers premieres erste erster erstes eerste primero primera primer primeros primeras primo prima primi primus imo',
  'second seconde seconds secondes deuxieme deuxiemes zweite zweiter zweites tweede segundo segunda segundos segundas secondo seconda secondi secundo secunda secundus',
  'third troisieme troisiemes dritte dritter drittes derde tercero tercera tercer terceros terceras terzo terza terzi tertia',
  'fourth quatrieme vierte vierter viertes vierde cuarto cuarta quarto quarta',
  'fifth cinquieme funfte vijfde quinto quinta',
];

/** Part numbers only after a name. Those that are also articles ("un", "een") are left out. */
export const CARDINALS = [
  'one eins uno',
  'two deux zwei twee dos due',
  'three trois drei drie tres tre',
  'four quatre vier cuatro quattro',
];

/** A lower-case L is often typed, or read by OCR, for a capital I. */
export const ROMAN_NUMERALS = ['i', 'ii ll', 'iii lll', 'iv', 'v', 'vi', 'vii', 'viii'];

/** A lone B is German for B♭: no band instrument is pitched in B natural. */
export const KEYS: Record<Key, string> = {
  C: 'c do ut',
  Db: 'dflat reb',
  D: 'd re',
  Eb: 'eb eeb eflat es mib mibemol mibemolle',
  E: 'e mi',
  F: 'f fa',
  G: 'g sol',
  A: 'a la',
  Bb: 'bb bbb bflat b bes sib sibemol sibemolle',
};

export const CLEFS: Record<Clef, string> = {
  treble: `tc trebleclef treble gclef cledesol clefdesol clesol clefsol violinschlussel violinschluessel violinschl vioolsleutel solsleutel gsleutel clavedesol clavesol chiavediviolino chiavedisol`,
  bass: `bc bassclef fclef cledefa clefdefa clefa cleffa bassschlussel bassschluessel bassschl bassleutel fasleutel fsleutel clavedefa clavefa chiavedibasso chiavedifa`,
  tenor: 'tenorclef cledut clefdut tenorschlussel tenorsleutel clavededo chiaveditenore',
};

export const PART_WORD = /^(part|partition|partie|parte|stimme|stem|partij|particella)$/;

export const SMALL_WORDS = {
  solo: 'solo soli solista soliste principal principale pral',
  and: 'and et und u y ed or ou oder of o doubling dbl opt optional',
  to: 'to bis tot tm',
  in: 'in en',
  /** Says nothing more about the part. */
  filler: `part partition partie parte stimme stem partij particella tutti ripieno diripieno rip divisi div
    obbligato obligato concertante concertato dacaccia acoulisse altoclef transposed
    copy copie kopie copia scan condensed marked bowed bowings corrected revised`,
  /** The number that follows counts something other than parts. */
  counter: `no nr n num op opus mvt mvmt mov movt movement mouvement movimiento movimento satz teil deel dl act acte akt atto vol book page p pag seite blz version ver rev edition pult desk pupitre anhang appendix`,
  /** The instruments that follow are the piece's scoring. */
  for: 'for pour fur fuer voor para per with avec mit met con without sans ohne zonder sin senza',
  /** An instrument after one of these is part of a phrase, as in "Sound the Trumpet". */
  article: 'the le les el lo los las il der die das den het de du des del della that my',
  /** Instruments next to one of these belong to the title. */
  genre: `concerto concerti concertino concierto konzert concert sonata sonate sonatina sonatine suite voluntary tune duet duo trio quartet quartett quatuor quintet quintett quintette sextet octet ensemble feature
    partita method studies cue cues`,
  /** These only seem to name a part: well-known titles, Strauss's catalogue, a section leader. */
  word: 'magicflute fluteenchantee flautamagica flautomagico gabrielsoboe tubamirum 76trombones seventysixtrombones trv chefdepupitre',
} as const;
