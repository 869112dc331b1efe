import type { MemberStatus } from '../ensembles/terms.ts';
import { listed, runTogether, toWords } from '../instruments/words.ts';

export const plain = (text: string): string => runTogether(toWords(text));

/** The words are English, French, German, Dutch and Spanish, as `plain` spells them. */
function lookUp<Meaning extends string>(
  words: Record<Meaning, string>,
): (text: string) => Meaning | undefined {
  const meanings = new Map<string, Meaning>();
  for (const meaning in words)
    for (const word of listed(words[meaning])) meanings.set(word, meaning);
  return text => meanings.get(plain(text)) ?? meanings.get(plain(text.split('(')[0] ?? ''));
}

const lookUpHeader = lookUp({
  // Beside a column of first names these mean the surname; beside surnames, the first name.
  name: `name names fullname yourname membername playername displayname member player musician singer
    lastnamefirstname surnamefirstname firstandlastname nom nomcomplet nomprenom nometprenom prenomnom
    prenometnom membre musicien choriste adherent namevorname vorundnachname vollstandigername mitglied
    musiker naam volledigenaam lid muzikant nombre nombrecompleto nombreyapellidos apellidosynombre
    miembro musico`,
  firstName: `firstname firstnames first forename forenames givenname christianname prenom prenoms
    vorname vornamen rufname voornaam roepnaam nombredepila`,
  infix: 'tussenvoegsel tussenvoegsels voorvoegsel tussenv voorv tv primerapellido apellido1',
  surname: `surname lastname last familyname nomdefamille nachname familienname zuname achternaam
    familienaam apellido apellidos segundoapellido apellido2`,
  email: `email emails mail emailaddress email1 email1value courriel mel adresseemail adressemail
    adressedemessagerie emailadresse mailadresse emailadres mailadres correo correoelectronico
    correoe direcciondecorreoelectronico`,
  role: `role instrument instruments voicepart section pupitre register stimmgruppe stimmlage rol
    sectie stemgroep stemsoort instrumento cuerda seccion poste positie puesto`,
  part: 'part voice partie voix stimme partij stem voz papel',
  status: `status memberstatus membership membershiptype active statut actif mitgliedschaft aktiv
    lidmaatschap actief estado situacion activo`,
});
export type Header = NonNullable<ReturnType<typeof lookUpHeader>>;

/** Words that do not change the meaning of a column title, as in "Student email". */
const QUALIFIERS = new Set(
  listed(`your member members player players student students pupil primary main preferred personal
    private home contact eleve perso personnel principal privat schuler prive leerling alumno`),
);

export function readHeader(title: string): Header | undefined {
  const words = toWords(title).filter(word => !QUALIFIERS.has(word.text));
  return lookUpHeader(title) ?? lookUpHeader(runTogether(words));
}

const THIRD_PARTY =
  /parent|guardian|mother|father|emergency|nextofkin|urgence|eltern|notfall|ouder|padre|madre|tutor/;

/** Whether a column with this `title` describes a parent or an emergency contact. */
export const isThirdPartyTitle = (title: string): boolean => THIRD_PARTY.test(plain(title));

export const readStatus = lookUp<MemberStatus | 'inactive'>({
  permanent: `permanent regular member fullmember active current titulaire membre actif permanente fest
    festesmitglied stamm stammbesetzung mitglied aktiv vast vastlid lid actief fijo fija titular miembro
    activo activa`,
  substitute: `substitute sub dep deputy reserve remplacant remplacante suppleant suppleante ersatz
    vertretung aushilfe invaller vervanger suplente sustituto sustituta`,
  extra:
    'extra guest renfort supplementaire invite invitee gast verstarkung gastspeler refuerzo invitado invitada',
  inactive: `inactive former formermember left retired resigned lapsed deceased inactif ancien ancienne
    ancienmembre parti inaktiv passiv ehemalig ausgetreten verstorben inactief oudlid gestopt
    overleden inactivo inactiva baja antiguo antigua`,
});

/** The cells of a column titled "Active". */
export const readActiveFlag = lookUp({
  permanent: 'yes y true oui ja j si',
  inactive: 'no n false non nein nee',
});

/** A heading row that gives its status to the rows below it. */
export const readStatusHeading = lookUp({
  substitute: 'substitutes subs deps deputies remplacants aushilfen invallers suplentes',
  extra: 'extras guests renforts gaste gastspelers refuerzos',
  inactive: `inactive formermembers pastmembers exmembers leavers anciens anciensmembres ehemalige
    ehemaligemitglieder passivemitglieder oudleden antiguosmiembros bajas`,
});
