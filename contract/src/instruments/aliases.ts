import type { Instrument } from './terms.ts';

// Spellings in English, French, German, Dutch, Spanish and Italian: in lower case, with the words
// of a phrase run together. Plurals in -s, -es, -n and -en need no entry, and a name with its
// accents stands for the spellings without them: "flöte" for "flote", "floete" and "flte".
// Catalan, Portuguese and Latin forms are listed where Spanish bands and choirs mix them in.

/** Words that mean one instrument in one ensemble and another in the next. */
export type Ambiguous =
  | 'soprano?'
  | 'alto?'
  | 'alt?'
  | 'tenor?'
  | 'baritone?'
  | 'bari?'
  | 'bass?'
  | 'contrabass?'
  | 'horn?'
  | 'cor?'
  | 'sax?'
  | 'drums?'
  | 'timbales?'
  | 'claviers?'
  | 'clave?'
  | 'tb?'
  | 'bs?'
  | 'kb?'
  | 'sousa?'
  | 'trom?'
  | 'unclear?';

/** What a file holds when it is not one instrument's part. */
export type Whole = 'score' | 'sheet' | 'choir' | 'all_parts';

export type Meaning = Instrument | Ambiguous | Whole;

/** Names before the bar, abbreviations after it. */
export const ALIASES: Partial<Record<Meaning, string>> = {
  piccolo: `piccolo piccoli piccoloflöte piccolofluit flautopiccolo flautapiccolo petiteflûte kleineflöte kleinefluit pikkolo pikkoloflöte flautín flautim ottavino | picc pic ott ftin fltin pteflute ptefl klflote klfl`,
  flute: `flûte flöte fluit flauta flauto flauti querflöte traversflöte dwarsfluit grandeflûte großeflöte flûtetraversière flautatravesera flautatraversa flautatransversal flautotraverso traverso traversiere | fl flt flte fla flaut fta flta querfl`,
  alto_flute: '| afl',
  recorder: `recorder flûteàbec flûtesàbec blockflöte blokfluit flautadulce flautadepico flautodolce flautidolci | rec blfl`,
  oboe: 'oboe oboi hautbois hautboy hobo hoboe oboedamore hautboisdamour | ob htb hb hbs hbois htbs htbois hautb',
  english_horn: `englishhorn coranglais englischhorn englischeshorn engelsehoorn althobo cornoinglés cornoinglese cornanglès corneinglês oboedacaccia | enghorn englhorn enghn ehn eh cornoingl coringl corang corangl`,
  bassoon:
    'bassoon basoon basson fagott fagotte fagot fagotto fagotti | bsn bssn bn fg fag fgt bson bsoon',
  contrabassoon: 'doublebassoon | cbsn cbn cfg kfg cfag',
  eb_clarinet: 'petiteclarinette requinto requint requinta quartino | ptecl pteclar req rqto',
  clarinet: `clarinet clarinette clarinete clarinetto clarinetti klarinet klarinett klarinette clarionet | cl clar clari clarin clt clrt clte cte clnt kl klar klari`,
  basset_horn: 'bassethorn bassetthorn bassethoorn cordebasset cornodibassetto cornidibassetto',
  alto_clarinet: '| acl',
  bass_clarinet: 'clarone baseclarinet | bcl bclar',
  contrabass_clarinet: 'contraltoclarinet | cbcl',
  'sax?':
    'sax saxo saxophone saxophon saxofón saxofone saxofoon saxofono saxofoni sassofono sassofoni | sx',
  soprano_sax: '| ssax ssx sxs',
  alto_sax: '| asax asaxophone asx sxa saxa saxoa',
  tenor_sax: '| tsax tsaxophone tsx sxt saxt saxot',
  baritone_sax: '| bsax bsx sbaritono',

  horn: `frenchhorn waldhorn waldhörner waldhoorn fransehoorn cordharmonie trompa trompes cornofrancés cornofrancese mellophone mellophon mellofoon melófono | tpa mello fh fhn frhn frhorn`,
  'horn?': 'horn hörner hoorn corno corni | hn hrn crn',
  'cor?': 'cor',
  solo_cornet: 'frontrowcornet',
  repiano_cornet: 'repiano',
  cornet: `cornet kornet kornett kornette corneta cornetta cornette cornetto cornetti cornetín | cnt crnt crt cort corn ct`,
  trumpet: `trumpet trompette trompete trompet trompeta tromba trombe clarino clarini piccolotrumpet piccolotrompete trompettepiccolo | picctpt clno tpt trp trpt tmpt tpet tp tr tpta tpte trump tromp trompt`,
  flugelhorn: `flügelhorn flügelhörner flugelhoorn flügel flugle flugal flugalhorn bugle bugel fliscorno fiscorno fiscorn fliscorn flicorno flicorni repianobugel | flic flugelh flh flgh flhn flghn flg flug flis flisc flno bug`,
  tenor_horn: `tenorhorn tenorhörner tenorhoorn altohorn althorn althörner althoorn saxhornalto bassflugelhorn genis | tenorh tenh thn tenhorn tenhn`,
  baritone: `baritonehorn barihorn baritonhorn baritonhoorn saxhornbaryton bombardinobarítono cornobarítono trompabarítono | btone`,
  trombone: `trombone tromboni trombón trombo posaune sackbut sacqueboute | tbn trne tbne tbone tbon trb trbn trbne trmb pos bone`,
  bass_trombone: '| btbn btrb btb bbone bpos',
  euphonium: `euphonium euphonien euphonion eufonium eufonio bombardino bombardi tenortuba tubatenor saxhornbasse | euph eupho euf euphon bomb bdino bno`,
  tuba: `tuba tuben sousaphone susaphone sousaphon sousafoon sousafón susafono soubassophone soubasse souba sousas helicon helikon bombardon saxhorncontrebasse | tba`,
  'tb?': '| tb',
  'bs?': '| bs',
  'sousa?': 'sousa',
  'trom?': '| tromb trom',
  // Instruments without an id, and short forms with two meanings: "Flute Alt" may be an alternative.
  'unclear?': `saxhorn wagnertuba tubawagneriana alphorn posthorn trombabassa flicornosopranino steeldrum steelpan tenorpan basspan doubletenor vocalpercussion clairon
    ukulele mandola shawm crumhorn dulzaina flutealt clarinetalt | bkl`,

  timpani: 'timpani timpano tympani timpany pauke pauk kettledrum | timp pk',
  'timbales?': 'timbale timbal | timb',
  percussion: `percussion percusión percussió percussão percussioni percussione percussie perkussion schlagwerk slagwerk auxiliarypercussion auxpercussion
    snaredrum sidedrum bassdrum basedrum marchingbassdrum kickdrum tenordrum fielddrum quaddrum tomdrum brakedrum congadrum bongodrum handdrum logdrum oceandrum taikodrum
    snare cymbal crashcymbal suspendedcymbal triangle tambourine conga bongo cowbell shaker maracas castanets woodblock tamtam tomtom toms quads quadtoms drumline snareline tenorline
    gong claves guiro cabasa djembe cajon templeblocks sleighbells windchimes vibraslap belltree taxihorn agogobells hihat handclap marktree battery marchingtenors marchingbass quints washboard surdo agogo repinique guira tambora
    caisseclaire grossecaisse grossescaisses cymbale tambour tambourin castagnette accessoires accessori kleinetrommel großetrommel kltrommel grtrommel trommel becken triangel tamburin kastagnette
    kleinetrom grotetrom overslagtrom bekken tamboerijn caja cajaclara caixa redoblante tarola bombo plato plats pratos platillo tambor pandereta castañuelas triángulo
    grancassa cassa rullante tamburo tamburi tamburello triangolo nacchere piatti piatto | perc percu percs auxperc slw cym cymb aux tamb sndr snaredr bassdr bdrum sdrum bd sd gcaisse cclaire gc kltr grtr kltrom grtrom`,
  mallets: `mallet keyboardpercussion stabspiel stabspiele laminas crotales crotali jeudetimbres campanelli campane campanetubolari campanas campanastubulares cloches glocken
    glockenspiel xylophone xylophon xylofon xylofoon xilófono xilofón vibraphone vibraphon vibrafon vibrafoon vibráfono marimba metallophone metallophon bells orchestrabells bellkit bellset handbells tubularbells clochestubulaires chimes röhrenglocken buisklokken klokkenspel campanologo belllyre lyra lira | glock glockensp glsp xyl xylo vibes vib vibra`,
  drum_set: `drumset drumscore setdebatería setdebatterie drumkit drum drumstel batería batteria kit drummer | dr drs drms batt`,
  'drums?': 'schlagzeug batterie | schlagz schlz schlgz',

  piano: `piano pianoscore pianoforte klavier pianist pianiste pianista accompanist | pno pf pft klav`,
  keyboard:
    'keyboard fenderrhodes rhodes synthesizer synthesiser synthétiseur sintetizador sintetizzatore teclado teclat tastiera toetsen keys | kbd keyb synth synthe',
  'kb?': '| kb',
  'claviers?': 'clavier tastiere',
  'clave?': 'clave',
  celesta: 'celesta celeste',
  harpsichord:
    'harpsichord clavecin cembalo clavicembalo klavecimbel clavecimbel | cemb hpd hpschd',
  organ: 'organ orgue orgel órgano hammondorgel organist organiste organista | org',
  accordion: 'accordion accordeon akkordeon acordeon fisarmonica | akk accordo',
  continuo:
    'continuo bassocontinuo bassecontinue bajocontinuo generalbass figuredbass | cont bassocont',
  harp: 'harp harpe harfe arpa arpe | hp hrp hfe',
  guitar: `guitar guitare gitarre gitaar guitarra chitarra electricguitar acousticguitar jazzguitar rhythmguitar egitarre | gtr guit git`,
  bass_guitar: `electricbass baseguitar basselectric basseélectrique ebass bajoeléctrico bassoelettrico elektrischebas elektrischerbass | elbass elecbass bgtr`,
  banjo: 'banjo',
  mandolin: 'mandolin mandoline mandolina mandolino',
  lute: 'lute luth laute luit laud liuto theorbo theorbe tiorba',

  'soprano?': 'soprano soprani sopran soprane sopraan sopra | sop sopr',
  soprano: 'cantus superius tiple',
  mezzo_soprano: 'mezzo mezzosoprano mezzosopran mezzosopraan',
  'alto?': 'alto alti',
  'alt?': 'alt',
  alto: 'contralto contralti altus countertenor contratenor contretenor controtenore',
  'tenor?': 'ténor tenöre tenori | ten tnr',
  'baritone?': 'baritone bariton baryton barítono baritoni | bar barit',
  'bari?': 'bari',
  'bass?': 'bass bässe bas basso bassi bassus bajo baix baixo',
  vocals:
    'vocal vocalist voice singer chant voix gesang singstimme zang zanger zangeres voz voce canto | voc vox',

  violin: `violín violon violine violino violini violinopiccolo violinoconcertino viool violen geige fiddle | vln vlon vlno vl vn vno vni vlns vio viol`,
  viola: 'viola viole bratsche altviool altviolen violonalto | vla va vle br',
  viol: 'violadagamba violedegambe gamba gambe bassviol trebleviol tenorviol | vdg',
  cello: `cello celli violoncello violoncelli violoncelle violonchelo violoncelo violincello violoncelloconcertino chelo | vc vcs vcl vlc vcllo vcello vcelle`,
  double_bass: `doublebass stringbass bassstring uprightbass acousticbass contrebasseacordes basseacordes snaarbas strijkbas streichbass violone | vlne db dbass dblbass strbass stbass`,
  'contrabass?': `contrabass contrabas contrebasse kontrabass kontrabässe kontrabasso kontrabas contrabajo contrabbasso contrabbassi contrabasso contrabassi contrabaix contrabaixo | cb ctb cbass cbasse cbasso ctrebasse`,

  conductor: `conductor conducteur conductrice direction chef chefdorchestre chefdechoeur dirigent dirigentin direktion chorleitung chorleiter chorleiterin directie dirección director directora direttore musicaldirector musicdirector bandmaster bandleader pianoconductor | cond`,
  score: `fullscore fullorchestra conductorscore conductorsscore condensedscore orchestralscore studyscore shortscore transposedscore concertscore partitur partituur dirigierpartitur gesamtpartitur particell guión partiturageneral partituracompleta partitiongenerale partitioncomplete partitiondorchestre`,
  sheet: 'score partitura',
  choir: `satb ssaa ttbb choir chorus choeur chor männerchor frauenchor kinderchor chorsatz chorstimme allvoices voixmixtes vocesmixtas koor mannenkoor vrouwenkoor coro vocalscore choralscore choirscore chorusscore pianovocal pianovocalscore chantpiano pianochant klavierauszug chorpartitur koorpartituur pianouittreksel partituravocal partituracoral`,
  all_parts: `allparts scoreandparts scoreparts fullset completeparts partiturundstimmen allestimmen particellas partituurenpartijen partiturayparticellas partituraypartes partituraeparti conducteuretparties`,
};

const SOPRANO = 'soprano soprani sopran sopraan sop sopr';
const ALTO = 'alto altos alt alti contralto contralti';
const TENOR = 'ténor tenors tenore tenori ten tnr';
const BARITONE = 'baritone bariton baryton barítono baritoni bari bary barry barit bar';
const BASS = 'bass basse bas basso bassi bajo baja baix baixo bs';
const CONTRABASS = 'contrabass contrabas contrebasse kontrabass contrabajo contrabbasso cb kb';

/** Names made of an instrument's name and a word before or after it, in any mix of languages. */
export const COMPOUNDS: readonly (readonly [base: Meaning, words: string, result: Instrument])[] = [
  ['flute', ALTO, 'alto_flute'],
  ['flute', BASS, 'bass_flute'],
  ['recorder', `${SOPRANO} ${ALTO} ${TENOR} ${BASS} descant treble sopranino`, 'recorder'],
  ['bassoon', `contra contre kontra contro ${CONTRABASS}`, 'contrabassoon'],
  ['clarinet', 'piccolo requinto', 'eb_clarinet'],
  ['clarinet', ALTO, 'alto_clarinet'],
  ['clarinet', BASS, 'bass_clarinet'],
  ['clarinet', `${CONTRABASS} contra contraalto contraalt kontraalt`, 'contrabass_clarinet'],
  ['clarinet', `${SOPRANO} repiano`, 'clarinet'],
  ['sax?', SOPRANO, 'soprano_sax'],
  ['sax?', ALTO, 'alto_sax'],
  ['sax?', TENOR, 'tenor_sax'],
  ['sax?', BARITONE, 'baritone_sax'],
  ['sax?', BASS, 'bass_sax'],
  ['cornet', SOPRANO, 'soprano_cornet'],
  ['cornet', 'repiano ripieno ripiano rep', 'repiano_cornet'],
  ['flugelhorn', 'soprano soprani', 'flugelhorn'],
  ['flugelhorn', 'alt alto contralto contralti', 'tenor_horn'],
  ['flugelhorn', 'tenore tenori ten', 'baritone'],
  ['flugelhorn', 'baritono baritoni barit basso', 'euphonium'],
  ['flugelhorn', 'contrabbasso contrabbassi', 'tuba'],
  ['trombone', `${ALTO} ${TENOR}`, 'trombone'],
  ['trombone', BASS, 'bass_trombone'],
  ['trombone', CONTRABASS, 'bass_trombone'],
  ['trom?', `${BASS} b`, 'bass_trombone'],
  ['tuba', `${BASS} ${CONTRABASS}`, 'tuba'],
  ['mallets', `${SOPRANO} ${ALTO} ${BASS}`, 'mallets'],
  ['percussion', 'mallet tuned pitched melodic melodisch mel claviers aclavier', 'mallets'],
  ['banjo', TENOR, 'banjo'],
  ['guitar', BASS, 'bass_guitar'],
  ['vocals', SOPRANO, 'soprano'],
  ['vocals', ALTO, 'alto'],
  ['vocals', TENOR, 'tenor'],
  ['vocals', BARITONE, 'baritone_voice'],
  ['vocals', BASS, 'bass'],
  ['viola', 'alto tenor', 'viola'],
];

/** Everyday words that end a part's name far more often than a title, as in "Fight Song Bells". */
export const EVERYDAY_PART_WORDS =
  'bells lyra lira kit keys voice voix voz voce gesang zang mezzo fiddle battery aux';

/** Names that are also ordinary words in titles, as in "Bells of Peace" or "Canto general". */
export const EVERYDAY_WORDS = `${EVERYDAY_PART_WORDS} celeste chant canto cantus tiple singer chef campane campanas
  cloches glocken rhodes plato drummer sousa laud laute horner sopra bomb bug corn`;
