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

export const readHeader = lookUp({
  // Beside a column of first names these mean the surname; beside surnames, the first name.
  name: `name names fullname yourname membername playername displayname member player musician singer
    lastnamefirstname surnamefirstname firstandlastname nom nomcomplet nomprenom nometprenom prenomnom
    prenometnom membre musicien choriste adherent namevorname vorundnachname vollstandigername mitglied
    musiker naam volledigenaam lid muzikant nombre nombrecompleto nombreyapellidos apellidosynombre
    miembro musico`,
  firstName: `firstname firstnames first forename forenames givenname christianname prenom prenoms
    vorname vornamen rufname voornaam roepnaam nombredepila`,
  infix: 'tussenvoegsel tussenvoegsels voorvoegsel tv primerapellido apellido1',
  surname: `surname lastname last familyname nomdefamille nachname familienname zuname achternaam
    familienaam apellido apellidos segundoapellido apellido2`,
  email: `email emails mail emailaddress email1 email1value courriel adresseemail adressemail
    adressedemessagerie emailadresse mailadresse emailadres mailadres correo correoelectronico
    direcciondecorreoelectronico`,
  role: `role instrument instruments voicepart section pupitre register stimmgruppe stimmlage rol
    sectie stemgroep stemsoort instrumento cuerda seccion`,
  part: 'part voice partie voix stimme partij stem voz papel',
  status:
    'status memberstatus membership membershiptype statut mitgliedschaft lidmaatschap estado situacion',
});
export type Header = NonNullable<ReturnType<typeof readHeader>>;

export const readStatus = lookUp<MemberStatus | 'inactive'>({
  permanent: `permanent regular member fullmember active current titulaire membre actif permanente fest
    festesmitglied stamm mitglied aktiv vast vastlid lid actief fijo fija titular miembro activo activa`,
  substitute: `substitute sub dep deputy reserve remplacant remplacante suppleant suppleante ersatz
    vertretung aushilfe invaller vervanger suplente sustituto sustituta`,
  extra:
    'extra guest renfort supplementaire invite invitee gast verstarkung gastspeler refuerzo invitado invitada',
  inactive: `inactive former formermember left retired resigned lapsed deceased inactif ancien ancienne
    ancienmembre parti inaktiv passiv ehemalig ausgetreten verstorben inactief oudlid gestopt
    overleden inactivo inactiva baja antiguo antigua`,
});
