import type { Language } from '../languages.ts';
import type { Family, Instrument } from './terms.ts';

export type Translations = readonly [en: string, fr: string, de: string, nl: string, es: string];

const COLUMN = { en: 0, fr: 1, de: 2, nl: 3, es: 4 } as const satisfies Record<Language, number>;

export function inLanguage(translations: Translations, language: Language): string {
  return translations[COLUMN[language]];
}

const NAMES: Record<Instrument, Translations> = {
  piccolo: ['Piccolo', 'Piccolo', 'Piccolo', 'Piccolo', 'Flautín'],
  flute: ['Flute', 'Flûte', 'Flöte', 'Fluit', 'Flauta'],
  alto_flute: ['Alto flute', 'Flûte alto', 'Altflöte', 'Altfluit', 'Flauta alto'],
  bass_flute: ['Bass flute', 'Flûte basse', 'Bassflöte', 'Basfluit', 'Flauta baja'],
  recorder: ['Recorder', 'Flûte à bec', 'Blockflöte', 'Blokfluit', 'Flauta dulce'],
  oboe: ['Oboe', 'Hautbois', 'Oboe', 'Hobo', 'Oboe'],
  english_horn: ['Cor anglais', 'Cor anglais', 'Englischhorn', 'Althobo', 'Corno inglés'],
  bassoon: ['Bassoon', 'Basson', 'Fagott', 'Fagot', 'Fagot'],
  contrabassoon: ['Contrabassoon', 'Contrebasson', 'Kontrafagott', 'Contrafagot', 'Contrafagot'],
  eb_clarinet: ['E♭ clarinet', 'Petite clarinette', 'Es-Klarinette', 'Esklarinet', 'Requinto'],
  clarinet: ['Clarinet', 'Clarinette', 'Klarinette', 'Klarinet', 'Clarinete'],
  basset_horn: ['Basset horn', 'Cor de basset', 'Bassetthorn', 'Bassethoorn', 'Corno di bassetto'],
  alto_clarinet: [
    'Alto clarinet',
    'Clarinette alto',
    'Altklarinette',
    'Altklarinet',
    'Clarinete alto',
  ],
  bass_clarinet: [
    'Bass clarinet',
    'Clarinette basse',
    'Bassklarinette',
    'Basklarinet',
    'Clarinete bajo',
  ],
  contrabass_clarinet: [
    'Contrabass clarinet',
    'Clarinette contrebasse',
    'Kontrabassklarinette',
    'Contrabasklarinet',
    'Clarinete contrabajo',
  ],
  soprano_sax: [
    'Soprano sax',
    'Saxophone soprano',
    'Sopransaxophon',
    'Sopraansaxofoon',
    'Saxofón soprano',
  ],
  alto_sax: ['Alto sax', 'Saxophone alto', 'Altsaxophon', 'Altsaxofoon', 'Saxofón alto'],
  tenor_sax: ['Tenor sax', 'Saxophone ténor', 'Tenorsaxophon', 'Tenorsaxofoon', 'Saxofón tenor'],
  baritone_sax: [
    'Baritone sax',
    'Saxophone baryton',
    'Baritonsaxophon',
    'Baritonsaxofoon',
    'Saxofón barítono',
  ],
  bass_sax: ['Bass sax', 'Saxophone basse', 'Basssaxophon', 'Bassaxofoon', 'Saxofón bajo'],
  horn: ['Horn', 'Cor', 'Horn', 'Hoorn', 'Trompa'],
  soprano_cornet: [
    'Soprano cornet',
    'Cornet soprano',
    'Soprankornett',
    'Sopraancornet',
    'Corneta soprano',
  ],
  solo_cornet: ['Solo cornet', 'Cornet solo', 'Solokornett', 'Solocornet', 'Corneta solista'],
  repiano_cornet: [
    'Repiano cornet',
    'Cornet repiano',
    'Repianokornett',
    'Repianocornet',
    'Corneta repiano',
  ],
  cornet: ['Cornet', 'Cornet', 'Kornett', 'Cornet', 'Corneta'],
  trumpet: ['Trumpet', 'Trompette', 'Trompete', 'Trompet', 'Trompeta'],
  flugelhorn: ['Flugelhorn', 'Bugle', 'Flügelhorn', 'Bugel', 'Fliscorno'],
  tenor_horn: ['Tenor horn', 'Saxhorn alto', 'Althorn', 'Althoorn', 'Saxhorn alto'],
  baritone: ['Baritone horn', 'Saxhorn baryton', 'Baritonhorn', 'Bariton', 'Bombardino barítono'],
  trombone: ['Trombone', 'Trombone', 'Posaune', 'Trombone', 'Trombón'],
  bass_trombone: ['Bass trombone', 'Trombone basse', 'Bassposaune', 'Bastrombone', 'Trombón bajo'],
  euphonium: ['Euphonium', 'Euphonium', 'Euphonium', 'Euphonium', 'Bombardino'],
  tuba: ['Tuba', 'Tuba', 'Tuba', 'Tuba', 'Tuba'],
  timpani: ['Timpani', 'Timbales', 'Pauken', 'Pauken', 'Timbales'],
  percussion: ['Percussion', 'Percussions', 'Schlagwerk', 'Slagwerk', 'Percusión'],
  mallets: ['Mallets', 'Percussions à clavier', 'Stabspiele', 'Melodisch slagwerk', 'Láminas'],
  drum_set: ['Drum kit', 'Batterie', 'Drumset', 'Drumstel', 'Batería'],
  piano: ['Piano', 'Piano', 'Klavier', 'Piano', 'Piano'],
  keyboard: ['Keyboard', 'Synthétiseur', 'Keyboard', 'Keyboard', 'Teclado'],
  celesta: ['Celesta', 'Célesta', 'Celesta', 'Celesta', 'Celesta'],
  harpsichord: ['Harpsichord', 'Clavecin', 'Cembalo', 'Klavecimbel', 'Clavecín'],
  organ: ['Organ', 'Orgue', 'Orgel', 'Orgel', 'Órgano'],
  accordion: ['Accordion', 'Accordéon', 'Akkordeon', 'Accordeon', 'Acordeón'],
  continuo: ['Continuo', 'Basse continue', 'Basso continuo', 'Basso continuo', 'Bajo continuo'],
  harp: ['Harp', 'Harpe', 'Harfe', 'Harp', 'Arpa'],
  guitar: ['Guitar', 'Guitare', 'Gitarre', 'Gitaar', 'Guitarra'],
  bass_guitar: ['Bass guitar', 'Guitare basse', 'E-Bass', 'Basgitaar', 'Bajo eléctrico'],
  banjo: ['Banjo', 'Banjo', 'Banjo', 'Banjo', 'Banjo'],
  mandolin: ['Mandolin', 'Mandoline', 'Mandoline', 'Mandoline', 'Mandolina'],
  lute: ['Lute', 'Luth', 'Laute', 'Luit', 'Laúd'],
  soprano: ['Soprano', 'Soprano', 'Sopran', 'Sopraan', 'Soprano'],
  mezzo_soprano: ['Mezzo-soprano', 'Mezzo-soprano', 'Mezzosopran', 'Mezzosopraan', 'Mezzosoprano'],
  alto: ['Alto', 'Alto', 'Alt', 'Alt', 'Contralto'],
  tenor: ['Tenor', 'Ténor', 'Tenor', 'Tenor', 'Tenor'],
  baritone_voice: [
    'Baritone (voice)',
    'Baryton (voix)',
    'Bariton (Gesang)',
    'Bariton (zang)',
    'Barítono (voz)',
  ],
  bass: ['Bass (voice)', 'Basse (voix)', 'Bass (Gesang)', 'Bas (zang)', 'Bajo (voz)'],
  vocals: ['Vocals', 'Chant', 'Gesang', 'Zang', 'Voz'],
  violin: ['Violin', 'Violon', 'Violine', 'Viool', 'Violín'],
  viola: ['Viola', 'Violon alto', 'Viola', 'Altviool', 'Viola'],
  viol: ['Viola da gamba', 'Viole de gambe', 'Gambe', 'Viola da gamba', 'Viola da gamba'],
  cello: ['Cello', 'Violoncelle', 'Violoncello', 'Cello', 'Violonchelo'],
  double_bass: ['Double bass', 'Contrebasse', 'Kontrabass', 'Contrabas', 'Contrabajo'],
  conductor: ['Conductor', 'Direction', 'Dirigent', 'Dirigent', 'Dirección'],
};

const FAMILY_NAMES: Record<Family, Translations> = {
  woodwind: ['Woodwind', 'Bois', 'Holzbläser', 'Houtblazers', 'Viento madera'],
  brass: ['Brass', 'Cuivres', 'Blechbläser', 'Koperblazers', 'Viento metal'],
  percussion: ['Percussion', 'Percussions', 'Schlagwerk', 'Slagwerk', 'Percusión'],
  keyboard: ['Keyboards', 'Claviers', 'Tasteninstrumente', 'Toetsen', 'Teclados'],
  plucked: [
    'Plucked strings',
    'Cordes pincées',
    'Zupfinstrumente',
    'Tokkelinstrumenten',
    'Cuerda pulsada',
  ],
  voice: ['Voices', 'Voix', 'Gesang', 'Zang', 'Voces'],
  strings: ['Strings', 'Cordes', 'Streicher', 'Strijkers', 'Cuerda'],
  direction: ['Conductor', 'Direction', 'Leitung', 'Dirigent', 'Dirección'],
};

/** A name that is clear outside any ensemble, as on a profile: no two are alike in a language. */
export function instrumentName(instrument: Instrument, language: Language): string {
  return inLanguage(NAMES[instrument], language);
}

export function familyName(family: Family, language: Language): string {
  return inLanguage(FAMILY_NAMES[family], language);
}
