// Word classes let the model share what it learns between synonyms. Entries are `toKey` keys.
// A word that is listed twice keeps its first class. Retrain after any change.
const WORDS_BY_CLASS = {
  hash: '#',
  and: '& and und',
  st: 'st',
  dr: 'dr',
  co: 'co',
  direction:
    'n s e w ne nw se sw north south east west northeast northwest southeast southwest ouest nord sud',
  streetType: `street str ave avenue av road rd drive drv blvd boulevard boul lane ln ct court pl place way wy cir
    circle pkwy parkway pky ter terr terrace tce trl trail tpke turnpike pike loop aly alley cres crescent close
    parade pde expy expressway expwy fwy freeway mews plz plaza sq square xing crossing trce trace cswy causeway
    bypass ext extension row path walk cct circuit esplanade broadway`,
  placeType: `park hill hills heights hts ridge rdg creek lake lakes cove cv run point pt grove gardens garden glen
    hollow landing manor meadow meadows valley view village vista woods beach springs falls harbor island bay bend
    commons estates green pass knoll canyon city township twp junction mills rise chase`,
  route:
    'highway hwy hgwy route rte rt rr hc sr cr fm county rural interstate spur carr carretera km psc cmr',
  box: 'box po pobox pob lockbox drawer postfach postbus bp apartado casella caixa gpo',
  streetPrefix: `rue chemin allee impasse cours quai bd via viale corso piazza piazzale strada vicolo vico largo calle
    avenida avda paseo camino calzada calz privada prolongacion rua travessa alameda praca estrada rodovia ul ulica
    aleja calea jalan carrer carrera`,
  streetSuffix:
    'strasse weg gasse platz straat laan vej vag gata gade utca iela cesta tee caddesi sokak chome',
  unit: `apt apartment suite ste unit rm room bldg bld building lot spc space trlr pmb dept ph penthouse flat level
    msc ms mailbox app appartement apto apartamento sala bloco conj casa depto int interno scala bat batiment
    escalier wohnung whg bureau suites blg hangar hngr slip mailstop`,
  floor: 'fl flr floor etage piso andar piano og stock',
  position:
    'rear front frnt upper lower uppr lowr basement bsmt upstairs downstairs ground top hinterhaus lobby lbby ofc mezzanine concourse storefront',
  district:
    'urb urbanizacion urbanization col colonia fracc fraccionamiento bairro jardim vila cond condominio bo barrio centro',
  building:
    'hall tower towers apartments apts lofts flats house cottage residence mall mansion lodge',
  mile: 'mile mi milepost mp',
  reference: 'acct account customer invoice',
  military: 'apo fpo dpo',
  honorific: `mr mrs miss mx prof professor rev pastor hon sir mme mlle madame monsieur herr herrn frau sra srta dra
    sig sigra dott dhr mevr lic ing sgt ssg sfc ssgt tsgt msgt spc pfc pvt cpl lcpl lt ltjg ltc cpt capt maj cdr lcdr
    ens a1c 1lt 2lt po1 po2 po3 cw2`,
  nameSuffix: 'jr ii iii iv phd dds esq cpa rn dvm mba family',
  particle: 'van von der den del della di da do dos das du des le les los las el',
  legalForm: `inc llc llp ltd limited corp corporation company pllc pc plc pty gmbh ag kg bv nv sarl sas srl spa ltda
    cv kk incorporated`,
  business: `group associates partners services solutions systems supply supplies industries enterprises holdings works
    studio studios labs lab technologies consulting design designs foods books press bakery cafe coffee dental
    medical clinic hospital school academy university college library museum church bank insurance realty law
    foundation institute center centre shop store boutique market farm farms goods manufacturing logistics
    electronics instruments apparel outfitters hardware motors auto media properties construction engineering
    plumbing brewing gallery hotel inn restaurant pharmacy products equipment imports trading sons brothers
    photography ceramics records plastics tools health financial capital agency society roasters printing`,
  job: `manager director president vp ceo cfo cto coo owner founder cofounder engineer coordinator assistant
    specialist analyst associate officer administrator supervisor representative consultant attorney paralegal
    librarian designer editor agent broker realtor buyer partner executive lead head chief senior sales marketing
    operations purchasing procurement teacher nurse accountant technician developer architect secretary principal
    counsel curator photographer producer scientist chair treasurer advisor planner recruiter`,
  attention: 'attn attention att fao tav hd zhd',
  phone:
    'phone tel telephone cell mobile mob call text telefono telefon telefone whatsapp direct cel',
  fax: 'fax facsimile telefax',
  courtesy: `thanks thank thx ty regards sincerely cheers best warmly hi hello hey dear please pls plz ok okay yes yeah
    yep sure lol lmk sorry merci danke gracias grazie bonjour hola`,
  preposition: 'to at for from with of in on by',
  article: 'the a an',
  pronoun: `i im ill ive you your youre he hes she shes it its we were they theyre my our her his him their them this that
    thats is are was be have has can could would should if so but not dont just what when here heres there`,
  shipping:
    'ship send mail post deliver shipping delivery address addy sent goes going order tracking adresse direccion',
  numberWord: 'one two three four five six seven eight nine ten',
  ordinal: 'first second third fourth fifth sixth seventh eighth ninth tenth',
};

const CLASS_BY_WORD = new Map(
  Object.entries(WORDS_BY_CLASS)
    .flatMap(([wordClass, words]) => words.split(/\s+/).map((word) => [word, wordClass]))
    .reverse(),
);

const COMPOUND_STREET_PATTERN =
  /...(?:strasse|str|weg|gasse|platz|allee|damm|straat|laan|gracht|plein|dijk|kade|singel|vej|gade|vagen|gatan|veien|katu|ntie|vegur)$/;

/** Returns the class of a word's key, or '' when it has none. */
export function getWordClass(key) {
  return CLASS_BY_WORD.get(key) ?? (COMPOUND_STREET_PATTERN.test(key) ? 'compoundStreet' : '');
}
