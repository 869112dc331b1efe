import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ENSEMBLE_TYPES } from '../ensembles/terms.ts';
import { LANGUAGES } from '../languages.ts';
import { readPartFileName, readPartFileNames } from './file-names.ts';
import { instrumentName } from './names.ts';
import { familyOf, INSTRUMENTS } from './terms.ts';

const brief = reading =>
  reading.parts?.map(part => `${part.instrument} ${part.numbers.join('+')}`.trim()).join(', ') ??
  reading.kind;

const CASES = {
  wind_band: {
    'Gala - Piccolo-Flute': 'piccolo, flute',
    'Marcia - Piccolo Mib': 'unsure',
    'Marcia - Ottavino Mib': 'piccolo',
    'Gala Horn in F24': 'horn 2+4',
    'Marcia - Flic. Ten. 2': 'baritone 2',
    'Clarinet F23 seating': 'clarinet',
    'Song-of-the-Bells-Horn_in_F': 'horn',
    'Gala - Double Tenor': 'unsure',
    Gala_Full: 'score',
    galatpt2: 'trumpet 2',
    'clarinette_sib-score': 'clarinet',
    'Harbour Lights - 2nd Bb Clarinet': 'clarinet 2',
    'Harbour_Lights-E♭_Clarinet': 'eb_clarinet',
    'Suite in Eb Clarinet 1': 'clarinet 1',
    'Eb Alto Clarinet': 'alto_clarinet',
    'Clarinet No. 2': 'clarinet 2',
    'Gala - Oboe (opt. Flute)': 'oboe, flute',
    'Gala - Trombone 3 (Bass)': 'trombone 3',
    'Horn 1 - 2nd movement': 'horn 1',
    'Marche - partie de flûte': 'flute',
    'Clarinet (Bass)': 'bass_clarinet',
    'Flute 2 (Piccolo)': 'flute 2, piccolo',
    '1st & 2nd F Horns': 'horn 1+2',
    'Trombone 2 Bass Clef': 'trombone 2',
    'Trombone bass clef': 'trombone',
    'Percussion 2 - Xylophone, Triangle': 'percussion 2',
    'Percussion - Timpani': 'timpani',
    'Gala - Claves': 'percussion',
    'Gala (Full Orchestra)': 'score',
    HarbourLightsAltoSax2: 'alto_sax 2',
    harbourlightstrompette3: 'trumpet 3',
    'Harbour+Lights+Horn+1+2': 'horn 1+2',
    'Harbour%20Lights%20Oboe': 'oboe',
    '07 Clarinet': 'clarinet',
    '2. Flute': 'flute',
    'Tuba (2)': 'tuba',
    'Tuba v2': 'tuba',
    'Tuba 2031-04-02': 'tuba',
    'Marche - 1ère Clarinette Sib': 'clarinet 1',
    'Marche - Cors en Fa 3 et 4': 'horn 3+4',
    'Marche - Sax 2 alto': 'alto_sax 2',
    'Contrebasse à cordes': 'double_bass',
    'Contrebasse Sib': 'tuba',
    'Polka - 3. Posaune in C': 'trombone 3',
    Polka_Zweites_Flügelhorn: 'flugelhorn 2',
    'Mars - 2e klarinet': 'clarinet 2',
    'Mars - Hoorn 1 en 3': 'horn 1+3',
    'Pasodoble - Trompas 1ª y 2ª': 'horn 1+2',
    'Pasodoble - Clarinete 3.º': 'clarinet 3',
    'Marcia - Sax contralto I': 'alto_sax 1',
    'Marcia - Trombe I e II': 'trumpet 1+2',
    Gala_Clrnt_2: 'clarinet 2',
    'Gala - Trmbn': 'trombone',
    'Mars - hoorn24': 'horn 2+4',
    'Gala Flute 24': 'flute',
    'Gala - Baritone Saxaphone': 'baritone_sax',
    'Gala - Bass Clarient': 'bass_clarinet',
    'Gala - Flute-Piccolo': 'flute, piccolo',
    'Gala - Bari T.C.': 'baritone',
    'Gala - Clarinet Two': 'clarinet 2',
    'Gala - Trompeta voz 2': 'trumpet 2',
    'Gala - Bass Marimba': 'mallets',
    'Oboe copy 2': 'oboe',
    Picollo: 'piccolo',
    'Gala - Tuba A4': 'tuba',
    'Gala - Oboe 1.2.2031': 'oboe',
    'Gala - Tuba 2 pages': 'tuba',
    'Gala - Flöte 2. Satz': 'flute',
    'Gala Euphonium 12': 'euphonium',
    Gala_Horn_II_IV: 'horn 2+4',
    'Gala - Trumpet-Cornet 2': 'trumpet 2, cornet 2',
    'Gala - Alto and Bass Clarinet': 'alto_clarinet, bass_clarinet',
    'Gala Percussion-Bells': 'mallets',
    'Gala - Percussion & Timpani': 'percussion, timpani',
    'Gala - Eb Baritone': 'baritone_sax',
    'Marche - 2èmes Clarinettes': 'clarinet 2',
    'Polka - 2. Tuba': 'tuba 2',
    'Polka - FlÃ¼gelhorn 1': 'flugelhorn 1',
    'Marxa - Flautí': 'piccolo',
    'Marcia - Flauti': 'flute',
    'Marcia - Flicorni tenori': 'baritone',
    'Trumpet Fiesta - Flute 1': 'flute 1',
    'Flute 1 - Trumpet Fiesta': 'flute 1',
    'Happy_Trumpet-Trombone_1': 'trombone 1',
    'Oboe - The Thunderer - Sousa': 'oboe',
    'Trumpet Fiesta - Conductor': 'score',
    'Trumpet Fiesta - Score and Parts': 'unsure',
    'Trumpet Voluntary': 'unsure',
    'Sound the Trumpet': 'unsure',
    'Silver Bells': 'unsure',
    Matterhorn: 'unsure',
    'Saxophone 1': 'unsure',
    'Tromb 1': 'unsure',
    '2 Trumpet': 'unsure',
    'Part 3 in Bb': 'unsure',
    'Marche%20-%20Fl%C3%BBte%202': 'flute 2',
    'Marche - Fl%FBte 2': 'flute 2',
    'Gala-Eâ™_Clarinet': 'eb_clarinet',
    'Gala-E?_Clarinet': 'eb_clarinet',
    'Gala-E__Bass': 'tuba',
    'Gala-E_Clarinet': 'eb_clarinet',
    'Gala-Clarinet_in_E': 'eb_clarinet',
    'Marche-Clarinette_Si_2': 'clarinet 2',
    'Pasodoble - Clarinete 1Âº': 'clarinet 1',
    'Pasodoble - Gui_n': 'score',
    'pasodoble-2º-clarinete': 'clarinet 2',
    'Pasodoble - Trombón de varas 2': 'trombone 2',
    'Marcia - 2^ Tromba': 'trumpet 2',
    'Marche - 2 ème Trompette': 'trumpet 2',
    'Marche - Clarinette Basson': 'clarinet, bassoon',
    'Mars - Hoorn 1 t-m 4': 'horn 1+2+3+4',
    '07 2. Klarinette': 'clarinet 2',
    '07 2 Clarinet': 'clarinet 2',
    'Polka - II. Klarinette': 'clarinet 2',
    Polka_2_Trompete: 'trumpet 2',
    'Polka - 2. B-Tenorsaxophon': 'tenor_sax 2',
    'Gala - 1 Trumpet': 'trumpet 1',
    'Clarinet (Bb) 2 Gala': 'clarinet 2',
    'Gala - Trumpet in C or Bb 2': 'trumpet 2',
    'Gala - Db Piccolo': 'piccolo',
    'Gala - Clarinet, Bass': 'bass_clarinet',
    'Gala - Saxophone - Baritone': 'baritone_sax',
    'Gala - Trombone (bass line)': 'trombone',
    'Gala - Trumpt 2': 'trumpet 2',
    'Gala - Percuss 2': 'percussion 2',
    'Gala AS1': 'alto_sax 1',
    'Gala-Trumpet-Alt': 'trumpet',
    'Gala-Trombone-8va': 'trombone',
    'Gala Flute 12 Jan 2031': 'flute',
    'Gala - Clave': 'percussion',
    'Hymn for Trumpet 2': 'trumpet 2',
    'Fight Song Bells': 'mallets',
    tpt_gala_night: 'trumpet',
    'Flute Polka Medley': 'flute',
    'Clarinete Mi Tierra': 'clarinet',
    'Oboe - Film Suite - Horner': 'oboe',
    'Copia de Oboe': 'oboe',
    'Clarinet Polka': 'unsure',
    'Piano Man': 'unsure',
    'Piano Man - Bells': 'mallets',
    'Come as you are': 'unsure',
    'Comment ça va': 'unsure',
  },
  orchestra: {
    'gala-horn-f-03-04': 'horn 3+4',
    'gala-horn-2031-03-04': 'horn',
    'Gala - Pauken EH': 'timpani',
    'Gala V2 marked': 'violin 2',
    'Gala V2-Cello': 'cello',
    'V1-V2-Cello - Gala': 'violin 1+2, cello',
    'Symphony No. 2 Viola': 'viola',
    'Symphony 4 Violin II': 'violin 2',
    'Overture - Violini I-II': 'violin 1+2',
    'Overture - Horn I-IV': 'horn 1+2+3+4',
    'Overture - Cello & Bass': 'cello, double_bass',
    'Ouverture - Altos': 'viola',
    'Ouverture - Cor anglais': 'english_horn',
    'Suite in E Bass': 'double_bass',
    'Oboe mvt 2': 'oboe',
    'Horn - 3 Dances': 'horn',
    concerto_for_2_violins_viola: 'viola',
    'Tuba - Idyll for flute, harp and strings': 'tuba',
    'Overture - Horn in \u0421 2': 'horn 2',
    'Canon in two voices': 'unsure',
    'Overture_harp-timpani': 'unsure',
    'Overture - Corno in B basso 2': 'horn 2',
    'Overture - Horn in As 3': 'horn 3',
    'Composer-Sym2.Oboe': 'oboe',
    'Overture - Horn in A4': 'horn 4',
    'Cantata - Corno da caccia 2': 'horn 2',
    'Cantata - Violino piccolo': 'violin',
    'Cantata - Soprano & Alto': 'soprano, alto',
    '2ndviolin': 'violin 2',
    oboetwo: 'oboe 2',
    FloeteEins: 'flute 1',
    'Concerto for Oboe': 'unsure',
    Zauberflöte: 'unsure',
    'Overture - C Horn 2': 'horn 2',
    'Violino IIdo': 'violin 2',
    'Overture - Violin IIb': 'violin 2',
    'I Clarinetto': 'clarinet 1',
    'Overture - II Violini': 'violin 2',
    'Viola IV Finale': 'viola',
    'Violin II Finale': 'violin 2',
    'Overture - Viola - III': 'viola',
    Oboe_04: 'oboe',
    Violin_02: 'violin 2',
    'Oboe 8 Short Dances': 'oboe',
    'Flute in G': 'alto_flute',
    'Flute in G minor': 'flute',
    'Minuet G Flute': 'flute',
    V1: 'violin 1',
    Overture_V2: 'violin 2',
    Overture_v2: 'unsure',
    Cantata_Bc: 'continuo',
    'overture-horninf2': 'horn 2',
    'overture-hornsIandII': 'horn 1+2',
    overturetuba: 'tuba',
    'overture-bass-andante': 'double_bass',
    'overture-va-final': 'viola',
    'overture-flute-harp': 'flute, harp',
    'composer-clarinet-violin1': 'violin 1',
    'overture-cello-score': 'cello',
    'overture-score-cello': 'cello',
    'concerto-cello-score': 'unsure',
    'overture-score-with-piano': 'score',
  },
  brass_band: {
    'Gala - Rep & Flugel': 'repiano_cornet, flugelhorn',
    'March - Eb Cornet': 'soprano_cornet',
    'March - Soprano': 'soprano_cornet',
    'March - Solo Bb Cornet': 'solo_cornet',
    'March - Repiano & Flugel': 'repiano_cornet, flugelhorn',
    'March - 2nd Horn': 'tenor_horn 2',
    'March - Horn in F': 'horn',
    'March - BBb Bass': 'tuba',
    'March - Rep': 'repiano_cornet',
    'March - 2nd Trom': 'trombone 2',
    'March-E_Bass': 'tuba',
  },
  fanfare: {
    'Mars besbas': 'tuba',
    'Marche - Bugle 2': 'flugelhorn 2',
    'Marche - Baryton': 'baritone',
  },
  big_band: {
    'gala-kb2': 'unsure',
    'Blues - Alto 1': 'alto_sax 1',
    'Blues - Lead Trumpet': 'trumpet 1',
    'Blues - Bari': 'baritone_sax',
    'Blues - Bone 4': 'trombone 4',
    'Blues - Bass': 'bass_guitar',
    'Blues - A2': 'alto_sax 2',
    'Blues Bb Bass': 'bass_guitar',
    'Blues - 5-string Bass Guitar': 'bass_guitar',
  },
  choir: {
    'Evening Hymn - Men': 'tenor, bass',
    'Abendlied (Frauen)': 'soprano, alto',
    'berceuse-hommes': 'tenor, bass',
    berceuse_tutti: 'voices',
    'Three Wise Men': 'unsure',
    'O bone Jesu': 'unsure',
    'Evening Hymn - Alto 2': 'alto 2',
    'Evening Hymn - Baritone': 'baritone_voice',
    'Evening Hymn SATB - Tenor': 'tenor',
    Evening_Hymn_S1: 'soprano 1',
    'Evening Hymn - TB': 'tenor, bass',
    'Evening Hymn (SSATB and organ)': 'voices',
    'Evening Hymn S.A.T.B.': 'voices',
    'Messe - Klavierauszug': 'voices',
    'Mass - Full Score': 'score',
    'Mass - Trumpet B': 'trumpet',
    'Evening Hymn - T1T2': 'tenor 1+2',
    'Evening Hymn - S+A': 'soprano, alto',
    'Evening Hymn version B': 'unsure',
    'hymn-bass-large': 'bass',
    'Mass in A': 'unsure',
    'S2 - Evening Hymn': 'soprano 2',
    Evening_Hymn_T_II: 'tenor 2',
    'Abendlied - Altstimme': 'alto',
    'Messe mit Orgel - Alt': 'alto',
    'hymn-mezzo': 'mezzo_soprano',
    'Raise Your Voice': 'unsure',
    'Messe B Bass': 'bass',
    'Evening Hymn - SMATB': 'voices',
  },
};

describe.each(Object.entries(CASES))('a file name in a %s', (type, cases) => {
  it.each(Object.entries(cases))('reads %s as %s', (name, expected) => {
    expect(brief(readPartFileName(`${name}.pdf`, type))).toBe(expected);
  });
});

it.each([
  ['Euphonium Bb T.C..pdf', { key: 'Bb', clef: 'treble' }],
  ['Basse Mib clé de fa.pdf', { key: 'Eb', clef: 'bass' }],
  ['Baryton Sib sol.pdf', { key: 'Bb', clef: 'treble' }],
  ['Euphonium (bass).pdf', { clef: 'bass' }],
  ['Baritone Treble.pdf', { clef: 'treble' }],
  ['Horn in Es 2.pdf', { key: 'Eb', numbers: [2] }],
])('keeps the key and clef of %s', (name, details) => {
  expect(readPartFileName(name, 'wind_band').parts).toMatchObject([details]);
});

describe('a title that names an instrument', () => {
  const batch = names => readPartFileNames(names, 'wind_band').map(brief);

  it('is skipped when the piece is known', () => {
    const piece = { title: 'Walking Bass' };
    expect(brief(readPartFileName('walking_bass_clarinet_1.pdf', 'wind_band', piece))).toBe(
      'clarinet 1',
    );
    expect(brief(readPartFileName('WalkingBass.pdf', 'wind_band', piece))).toBe('unsure');
  });

  it('is skipped when the files share it, before or after the part', () => {
    expect(
      batch(['Walking Bass Clarinet.pdf', 'Walking Bass Oboe.pdf', 'Walking Bass.pdf']),
    ).toEqual(['clarinet', 'oboe', 'unsure']);
    expect(batch(['Oboe Lazy Trumpet.pdf', 'Tuba Lazy Trumpet.pdf'])).toEqual(['oboe', 'tuba']);
  });

  it('is not confused with an instrument that the files share', () => {
    expect(batch(['Gala Trumpet 1.pdf', 'Gala Trumpet 2.pdf'])).toEqual(['trumpet 1', 'trumpet 2']);
    expect(batch(['Alto Sax.pdf', 'Tenor Sax.pdf'])).toEqual(['alto_sax', 'tenor_sax']);
    expect(batch(['Flute 1.pdf', 'Oboe 1.pdf'])).toEqual(['flute 1', 'oboe 1']);
    expect(batch(['Percussion 1 Snare.pdf', 'Percussion 1 Cymbals.pdf'])).toEqual([
      'percussion 1',
      'percussion 1',
    ]);
    expect(batch(['Gala - Cello.pdf', 'Gala - Cello & Tuba.pdf'])).toEqual([
      'cello',
      'cello, tuba',
    ]);
  });

  it('is told from the first of two instruments that share a file', () => {
    expect(batch(['Gala_harp-timpani.pdf', 'Gala_oboe.pdf'])).toEqual(['harp, timpani', 'oboe']);
  });

  it('does not turn running numbers into part numbers', () => {
    expect(
      batch(['1. Flöte.pdf', '2. Oboe.pdf', '3. Klarinette.pdf', '4. Horn.pdf', '5. Tuba.pdf']),
    ).toEqual(['flute', 'oboe', 'clarinet', 'horn', 'tuba']);
    expect(batch(['1. Trompete.pdf', '2. Trompete.pdf', '3. Trompete.pdf'])).toEqual([
      'trumpet 1',
      'trumpet 2',
      'trumpet 3',
    ]);
  });
});

it('reads any text, and the same alone as in a batch of one', () => {
  const word = fc.oneof(
    fc.constantFrom('horn', 'bass', 'for', 'and', 'in', 'Eb', '1', '2nd', '-', '(', 'constructor'),
    fc.string({ unit: 'grapheme', maxLength: 5 }),
  );
  fc.assert(
    fc.property(fc.array(word), fc.constantFrom(...ENSEMBLE_TYPES), (words, type) => {
      const name = words.join(' ');
      expect(readPartFileNames([name], type)).toEqual([readPartFileName(name, type)]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('asks about a name longer than any file system allows', () => {
  expect(readPartFileName('Oboe '.repeat(10_000), 'orchestra').kind).toBe('unsure');
});

it('reads every instrument in every language, however it is numbered and joined to a title', () => {
  // "Laud" and "laute" are everyday words, which are read only where they stand alone.
  const players = INSTRUMENTS.filter(
    id => id !== 'lute' && !['voice', 'direction'].includes(familyOf(id)),
  );
  const numberings = {
    '#': '',
    '# 1': '1',
    '#2': '2',
    '# I': '1',
    '# III': '3',
    '2nd #': '2',
    '# I-II': '1+2',
    '# 1 & 2': '1+2',
    '# No. 2': '2',
  };
  const layouts = [
    part => `Gala Night - ${part}`,
    part => `${part} - Gala Night`,
    part => `12 Gala Night ${part}`.toUpperCase(),
    part => `Gala Night-${part}`.replaceAll(' ', '_'),
    part => `gala night ${part}`.toLowerCase().replaceAll(' ', '-'),
  ];
  const choices = [players, LANGUAGES, Object.entries(numberings), layouts].map(list =>
    fc.constantFrom(...list),
  );
  fc.assert(
    fc.property(...choices, (id, language, [form, numbers], layout) => {
      const name = layout(form.replace('#', instrumentName(id, language)));
      expect(brief(readPartFileName(`${name}.pdf`, 'wind_band')), name).toBe(
        `${id} ${numbers}`.trim(),
      );
    }),
    { seed: 1, numRuns: 3000 },
  );
});
