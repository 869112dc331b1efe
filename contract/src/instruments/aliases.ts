import type { Instrument } from './terms.ts';

// Spellings in English, French, German, Dutch, Spanish and Italian: lower case, without accents,
// and with the words of a phrase run together. Plurals in -s, -es, -n and -en need no entry.
// Some lack a letter, as "trombn" does, because uploads and archives often drop accented ones.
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
  | 'tb?'
  | 'bs?'
  | 'sousa?'
  | 'unclear?';

/** What a file holds when it is not one instrument's part. */
export type Whole = 'score' | 'sheet' | 'choir' | 'all_parts';

export type Meaning = Instrument | Ambiguous | Whole;

/** Names before the bar, abbreviations after it. */
export const ALIASES: Partial<Record<Meaning, string>> = {
  piccolo: `piccolo piccoli piccoloflute piccoloflote piccolofluit flautopiccolo flautapiccolo petiteflute kleineflote kleinefluit pikkolo pikkoloflote flautin flautim flautn ottavino | picc pic ott ftin fltin pteflute ptefl klflote klfl`,
  flute: `flute flote floete fluit flauta flauto flauti querflote querfloete dwarsfluit grandeflute grosseflote flutetraversiere flautatravesera flautotraverso traverso traversiere | fl flt flte fla flaut fta flta`,
  alto_flute: '| afl',
  recorder: `recorder fluteabec flutesabec blockflote blockfloete blokfluit flautadulce flautadepico flautodolce flautidolci | rec blfl`,
  oboe: 'oboe oboi hautbois hautboy hobo hoboe oboedamore hautboisdamour | ob htb hb hbs',
  english_horn: `englishhorn coranglais englischhorn englischeshorn engelsehoorn althobo cornoingles cornoinglese cornangles corneingles oboedacaccia | enghorn englhorn enghn ehn eh cornoingl coringl corang corangl`,
  bassoon: 'bassoon basson fagott fagotte fagot fagotto fagotti | bsn bssn bn fg fag fgt bson',
  contrabassoon: 'doublebassoon | cbsn cbn cfg kfg cfag',
  eb_clarinet:
    'petiteclarinette requinto requint requinta clarinettopiccolo piccoloclarinet | ptecl pteclar req rqto',
  clarinet: `clarinet clarinette clarinete clarinetto clarinetti klarinet klarinett klarinette clarionet | cl clar clari clarin clt clte clnt kl klar`,
  basset_horn: 'bassethorn bassetthorn bassethoorn cordebasset cornodibassetto',
  alto_clarinet: '| acl',
  bass_clarinet: 'clarone | bcl',
  contrabass_clarinet: 'contraltoclarinet | cbcl',
  'sax?':
    'sax saxo saxophone saxophon saxofon saxofn saxofone saxofoon saxofono sassofono sassofoni | sx',
  soprano_sax: '| ssax ssx sxs',
  alto_sax: '| asax asx sxa saxa saxoa',
  tenor_sax: '| tsax tsx sxt saxt saxot',
  baritone_sax: '| bsax bsx',

  horn: 'frenchhorn waldhorn waldhoorn cordharmonie trompa cornofrances mellophone | tpa mello fhn frhn frhorn',
  'horn?': 'horn horner hoerner hoorn corno corni | hn hrn crn',
  'cor?': 'cor',
  solo_cornet: 'frontrowcornet',
  repiano_cornet: 'repiano',
  cornet: `cornet kornet kornett kornette corneta cornetta cornette cornetto cornetti cornetin cornetapistons | cnt crnt crt cort corn ct`,
  trumpet: `trumpet trompette trompete trompet trompeta tromba trombe clarino clarini piccolotrumpet piccolotrompete trompettepiccolo | picctpt tpt trp trpt tmpt tpet tp tr tpta tpte trump tromp trompt`,
  flugelhorn: `flugelhorn flugelhorner flgelhorn fluegelhorn flugel fluegel flugal flugalhorn bugle bugel fliscorno fiscorno fiscorn fliscorn flicorno flicorni repianobugel | flic flugelh flh flgh flhn flghn flg flug flis flisc flno bug`,
  tenor_horn: `tenorhorn tenorhorner tenorhoorn altohorn althorn althorner althoorn saxhornalto bassflugelhorn genis | tenorh thn tenhorn tenhn`,
  baritone: `baritonehorn barihorn baritonhorn saxhornbaryton bombardinobaritono`,
  trombone: `trombone tromboni trombon trombo trombn posaune sackbut sacqueboute | tbn tbne tbone tbon trb trbn trbne trmb pos bone`,
  bass_trombone: '| btbn btrb btb bpos',
  euphonium: `euphonium euphonien euphonion eufonium eufonio bombardino bombardi tenortuba tubatenor saxhornbasse | euph eupho euf euphon bomb bdino bno`,
  tuba: `tuba tuben sousaphone sousaphon sousafoon sousafon soubassophone souba helicon helikon bombardon saxhorncontrebasse | tba`,
  'tb?': '| tb',
  'bs?': '| bs',
  'sousa?': 'sousa',
  // Instruments without an id, and abbreviations that two instruments share.
  'unclear?': `saxhorn wagnertuba tubawagneriana alphorn posthorn trombabassa flicornosopranino steeldrum vocalpercussion | tromb trom bkl`,

  timpani: 'timpani timpano tympani timpany pauke pauk kettledrum | timp tmp pk',
  'timbales?': 'timbale timbal | timb',
  percussion: `percussion percusion percusin percussioni percussione percussie perkussion schlagwerk slagwerk auxiliarypercussion auxpercussion
    snare snaredrum sidedrum bassdrum tenordrum fielddrum cymbal crashcymbal suspendedcymbal triangle tambourine conga bongo cowbell shaker maracas castanets woodblock tamtam tomtom quads quadtoms drumline
    gong claves guiro cabasa djembe cajon templeblocks sleighbells windchimes brakedrum congadrum bongodrum
    caisseclaire grossecaisse cymbale tambour tambourin kleinetrommel grossetrommel kltrommel grtrommel trommel becken triangel
    kleinetrom grotetrom bekken tamboerijn caja caixa bombo platos plats pratos platillos tambor pandereta castanuelas
    grancassa cassa rullante tamburo piatti | perc percu percs auxperc slw cym cymb bdrum sdrum bd sd gcaisse cclaire gc kltr grtr`,
  mallets: `mallet keyboardpercussion stabspiel stabspiele laminas crotales jeudetimbres campanelli
    glockenspiel xylophone xylophon xylofon xylofoon xilofono xilofon vibraphone vibraphon vibrafon vibrafoon vibrafono marimba bells orchestrabells tubularbells clochestubulaires chimes rohrenglocken buisklokken klokkenspel campanologo lyra lira | glock glsp xyl xylo vibes vib vibra`,
  drum_set: `drumset drumscore setdebateria drumkit drum drumstel bateria batteria kit drummer | dr drs drms batt`,
  'drums?': 'schlagzeug batterie | schlz schlgz',

  piano: `piano pianoscore pianoforte klavier pianist pianiste pianista accompanist | pno pf pft klav`,
  keyboard:
    'keyboard fenderrhodes synthesizer synthetiseur teclado tastiera toetsen keys | kbd keyb synth synthe',
  'claviers?': 'clavier',
  celesta: 'celesta celeste',
  harpsichord:
    'harpsichord clavecin cembalo clavicembalo klavecimbel clavecimbel | cemb hpd hpschd',
  organ: 'organ orgue orgel organo organist organiste organista | org',
  accordion: 'accordion accordeon akkordeon acordeon fisarmonica | akk accordo',
  continuo: 'continuo bassocontinuo bassecontinue bajocontinuo generalbass figuredbass | cont',
  harp: 'harp harpe harfe arpa arpe | hp hrp hfe',
  guitar: `guitar guitare gitarre gitaar guitarra chitarra electricguitar acousticguitar jazzguitar rhythmguitar guitareelectrique guitarraelectrica egitarre | gtr guit git`,
  bass_guitar: `electricbass basselectric basseelectrique ebass bajoelectrico bassoelettrico elektrischebas | elbass elecbass bgtr`,
  banjo: 'banjo',
  mandolin: 'mandolin mandoline mandolina mandolino',
  lute: 'lute luth laute luit laud liuto theorbo theorbe tiorba',

  'soprano?': 'soprano soprani sopran soprane sopraan sopra | sop sopr',
  mezzo_soprano: 'mezzo mezzosoprano mezzosopran mezzosopraan',
  'alto?': 'alto alti',
  'alt?': 'alt',
  alto: 'contralto contralti altus countertenor contratenor contretenor',
  'tenor?': 'tenor tenore tenori | ten tnr',
  'baritone?': 'baritone bariton baryton baritono bartono baritoni | bar barit',
  'bari?': 'bari',
  'bass?': 'bass basse bas basso bassi bassus bajo baix baixo',
  vocals:
    'vocal vocalist voice singer chant voix gesang singstimme zang zanger zangeres voz voce canto | voc vox',

  violin: `violin violn violon violine violino violini violinopiccolo viool violen geige fiddle | vln vl vn vno vni vlns vio viol`,
  viola: 'viola viole bratsche altviool altviolen violonalto | vla va vle br',
  viol: 'violadagamba violedegambe gamba gambe bassviol trebleviol tenorviol | vdg',
  cello: `cello celli violoncello violoncelli violoncelle violonchelo violoncelo violincello chelo | vc vcl vlc vcllo vcello`,
  double_bass: `doublebass stringbass bassstring uprightbass acousticbass contrebasseacordes basseacordes snaarbas streichbass violone | db dbass dblbass strbass stbass kb`,
  'contrabass?': `contrabass contrabas contrebasse kontrabass kontrabasse kontrabas contrabajo contrabbasso contrabbassi contrabasso contrabassi contrabaix contrabaixo | cb ctb cbass`,

  conductor: `conductor conducteur conductrice direction chef chefdorchestre chefdechoeur dirigent dirigentin direktion chorleitung chorleiter chorleiterin directie direccion director directora direttore musicaldirector musicdirector bandmaster bandleader pianoconductor | cond`,
  score: `fullscore fullorchestra conductorscore conductorsscore condensedscore orchestralscore studyscore shortscore transposedscore concertscore partitur partituur dirigierpartitur gesamtpartitur particell guion partiturageneral partituracompleta partitiongenerale partitioncomplete partitiondorchestre`,
  sheet: 'score partitura',
  choir: `satb ssaa ttbb choir chorus choeur chor koor coro vocalscore choralscore choirscore chorusscore pianovocal pianovocalscore chantpiano pianochant klavierauszug chorpartitur koorpartituur pianouittreksel partituravocal partituracoral`,
  all_parts: `allparts scoreandparts scoreparts fullset completeparts partiturundstimmen allestimmen partituurenpartijen partiturayparticellas partituraypartes partituraeparti conducteuretparties`,
};

const SOPRANO = 'soprano sopran sopraan sop sopr';
const ALTO = 'alto altos alt alti contralto contralti';
const TENOR = 'tenor tnor tenors tenore tenori ten tnr';
const BARITONE = 'baritone bariton baryton baritono bartono bari bary barit bar';
const BASS = 'bass basse bas basso bajo baja baix baixo bs';
const CONTRABASS = 'contrabass contrabas contrebasse kontrabass contrabajo contrabbasso cb kb';

/** Names made of an instrument's name and a word before or after it, in any mix of languages. */
export const COMPOUNDS: readonly (readonly [base: Meaning, words: string, result: Instrument])[] = [
  ['flute', ALTO, 'alto_flute'],
  ['flute', BASS, 'bass_flute'],
  ['recorder', `${SOPRANO} ${ALTO} ${TENOR} ${BASS} descant treble sopranino`, 'recorder'],
  ['bassoon', `contra contre kontra contro ${CONTRABASS}`, 'contrabassoon'],
  ['clarinet', ALTO, 'alto_clarinet'],
  ['clarinet', BASS, 'bass_clarinet'],
  ['clarinet', `${CONTRABASS} contra contraalto`, 'contrabass_clarinet'],
  ['clarinet', `${SOPRANO} repiano`, 'clarinet'],
  ['sax?', SOPRANO, 'soprano_sax'],
  ['sax?', ALTO, 'alto_sax'],
  ['sax?', TENOR, 'tenor_sax'],
  ['sax?', BARITONE, 'baritone_sax'],
  ['sax?', BASS, 'bass_sax'],
  ['cornet', SOPRANO, 'soprano_cornet'],
  ['cornet', 'repiano ripieno ripiano rep', 'repiano_cornet'],
  ['flugelhorn', 'soprano soprani', 'flugelhorn'],
  ['flugelhorn', 'alto contralto contralti', 'tenor_horn'],
  ['flugelhorn', 'tenore tenori', 'baritone'],
  ['flugelhorn', 'baritono baritoni basso', 'euphonium'],
  ['flugelhorn', 'contrabbasso contrabbassi', 'tuba'],
  ['trombone', `${ALTO} ${TENOR}`, 'trombone'],
  ['trombone', BASS, 'bass_trombone'],
  ['unclear?', BASS, 'bass_trombone'],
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

/** Names that are also ordinary words in titles, as in "Jingle Bells" or "Canto general". */
export const EVERYDAY_WORDS = `bells lyra lira kit keys celeste voice chant voix voz voce canto gesang zang singer chef
  drummer fiddle sousa laud laute mezzo sopra bomb corn`;
