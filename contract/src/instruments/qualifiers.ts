import type { Clef, Key } from './readings.ts';
import { listed } from './words.ts';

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
  Eb: 'eb eeb eflat ef es mib mibemol mibemolle',
  E: 'e mi',
  F: 'f fa',
  G: 'g sol',
  A: 'a la',
  Bb: 'bb bbb bflat bf b bes sib sibemol sibemolle',
};

export const CLEFS: Record<Clef, string> = {
  treble: `tc trebleclef treble gclef cledesol clefdesol clesol clefsol violinschlussel violinschluessel violinschl vioolsleutel solsleutel gsleutel clavedesol clavesol chiavediviolino chiavedisol`,
  bass: `bc bassclef fclef cledefa clefdefa clefa cleffa bassschlussel bassschluessel bassschl bassleutel fasleutel fsleutel clavedefa clavefa chiavedibasso chiavedifa`,
  tenor: 'tenorclef cledut clefdut tenorschlussel tenorsleutel clavededo chiaveditenore',
};

/** After a key, one of these makes it the piece's key. */
export const MODE =
  /^(major|minor|maj|min|majeur|mineur|dur|moll|groot|klein|mayor|menor|maggiore|minore)$/;

export const PART_WORD = /^(part|partition|partie|parte|stimme|stem|partij|particella)$/;

/** After a name, one of these completes a title: "Piano Man", "Clarinet Polka". */
export const TITLE_NOUNS =
  listed(`man men boy girl player party power madness magic fever fiesta festival
  holiday parade candy polka rag boogie blues samba tango serenade rhapsody fantasy symphony`);

/** A Roman numeral before one of these may number the movement. */
export const MOVEMENT_NAMES =
  listed(`finale allegro allegretto andante andantino adagio largo larghetto lento
  moderato presto vivace scherzo menuet menuetto minuet minuetto rondo`);

export const SMALL_WORDS = {
  solo: 'solo soli solista soliste principal principale pral ppal',
  and: 'and et und u y ed or ou oder of o doubling dbl opt optional',
  to: 'to thru through bis tot tm totenmet',
  in: 'in en em',
  /** Says nothing more about the part. */
  filler: `part partition partie parte stimme stem partij particella tutti ripieno diripieno rip divisi div
    obbligato obligato concertante concertato dacaccia acoulisse apistons devaras depistones altoclef concertpitch transposed pt
    section sectie seccion sezione gruppe electrique electrica electrico elettrica elettrico acoustique acustica
    copy copie kopie copia scan condensed marked bowed bowings corrected revised`,
  /** Describes the file, and is no word of a title. */
  remark: `final new old alternate only easy simplified edit edited updated fixed print printable letter booklet
    cropped compressed large small tab tablature chords concert parts sheet sheetmusic chart notes noten
    orig original annotated bowings fingerings excerpt complete arr`,
  /** The number that follows counts something other than parts. */
  counter: `no nos nr n num op opus mvt mvmt mov movt movement mouvement movimiento movimento satz teil deel dl act acte akt atto vol book page p pg pag seite blz version ver rev draft x edition pult desk pupitre anhang appendix`,
  /** The instruments that follow are the piece's scoring. */
  for: 'for pour fur fuer voor para per with avec mit met con without sans ohne zonder sin senza',
  /** An instrument after one of these is part of a phrase, as in "Sound the Trumpet". */
  article: 'the le les el lo los las il der die das den het de du des del della that my',
  /** Instruments next to one of these belong to the title. */
  genre: `concerto concerti concertino concierto konzert conc sonata sonate sonatina sonatine suite voluntary tune duet duo trio quartet quartett quatuor quintet quintett quintette sextet octet ensemble feature
    partita method study studies cue cues`,
  /** These only seem to name a part: well-known titles, a line for any player, Strauss's catalogue, leaders. */
  word: `magicflute fluteenchantee flautamagica flautomagico gabrielsoboe tubamirum 76trombones seventysixtrombones
    yaketysax bonejesu boneiesu jinglebells silverbells christmasbells weddingbells hellsbells onevoice everyvoice
    bassline underscore clarion trv chefdepupitre drummajor`,
} as const;
