// Each entry is a regular expression for whole words, written without hyphens or accents.
// "a?e" and "o?e" cover the British and the American spelling.
const list = (strings) => strings.raw[0].trim().split(/,\s+/);

const GENERAL = list`
  \w*diagnos\w+, disorders?, syndromes?, diseases?, illness(es)?, deficien\w+, dysfunctions?,
  infections?, virus(es)?, insufficiency, intoleran(ce|ces|t), patholog\w+, (over|under)active
`;

// Lay names join a part of the body to a word for trouble, as in "a heart problem".
const SUBJECTS = list`
  medical, health, chronic, underlying, neurological, psychiatric, hormonal, hormone, metabolic,
  heart( rhythm)?, cardiac, lung, breathing, kidney, renal, liver, bladder, bowel, digestive,
  eating
`;
const TROUBLES = list`conditions?, problems?, issues?, trouble, failure, damage, imbalances?`;
const LAY_NAME = `(${SUBJECTS.join("|")}) (${TROUBLES.join("|")})`;

// The endings from which medicine builds its names catch conditions that no list holds.
const ENDINGS = list`
  \w+itis, \w+osis, \w+iasis, \w+emias?, \w+pathy, \w+algia, \w+somnias?, \w+pno?eas?, \w+penia,
  \w+plegia, \w+plasia, \w+trophy, \w+uria, \w+cardia, \w*phobias?, \w+lep(sy|tic), \w+oxia,
  dys\w+ia, \w*edema
`;

const SLEEP = list`
  insomniacs?, apno?eic, cataplexy, hypersomnolence, hypoventilation, bruxism, restless legs?,
  periodic limb movements?, (delayed|advanced) sleep( wake)? phase, non ?24, sleep paralysis,
  (sleep|night) terrors?, sleep ?walk\w*, somnambulism, disordered (breathing|eating),
  upper airway resistance, kleine levin, willis ekbom, irregular sleep wake rhythm,
  rhythm disturbances?
`;

const MIND = list`
  depress(ion|ive|ed), dysthymi[ac], cyclothymi[ac], anxiety, panic attacks?, bipolar,
  (hypo)?mani[ac], schizo\w+, psychotic, post ?traumatic, obsessive compulsive, attention deficit,
  autis(m|tic), asperger\w*, burnout, anorexi[ac], bulimi[ac], orthorexia, binge eating,
  hyperactivity, addict(ion|ions|ed), alcoholism,
  (alcohol|drug|substance|caffeine|nicotine) (abuse|dependenc[ey])
`;

const BRAIN_AND_NERVES = list`
  dementia, alzheimer\w*, parkinson\w*, huntington\w*, cognitive impairment, delirium, seizures?,
  migraines?, (cluster|tension) headaches?, strokes?, concussion, brain injury, palsy, myasthenia,
  sciatica, tinnitus, vertigo, meniere\w*, tourette\w*, dysautonomia
`;

const HEART_AND_BLOOD = list`
  (pre)?hy(per|po)tensi(on|ve), (high|low|raised|elevated) (blood pressure|blood sugar|cholesterol),
  (ar|dys)rhythmi\w+, fibrillation, a ?fib, atrial flutter, irregular heart ?(beats?|rhythms?),
  angina, (heart|cardiac) (attacks?|arrest|block|murmur|defects?), infarct\w*, aneurysms?, embolism,
  blood clots?, ana?emic, ischa?emic, sickle cell, ha?emophilia, raynaud\w*, ectop(y|ic)
`;

const HORMONES_AND_METABOLISM = list`
  (pre)?diabet\w+, insulin resistan(ce|t), hy(per|po)glyca?emic, obes(e|ity), \w*thyroid\w*,
  goit(re|er), hashimoto\w*, graves, cushing\w*, addison\w*, adrenal fatigue, hypogonadism,
  hot fl[au]sh(es)?, malnutrition, polycystic, (peri|post)?menopaus\w+, gout,
  low (in |on )?(iron|ferritin|testosterone|o?estrogen|vitamin \w+|b12)
`;

const REST_OF_THE_BODY = list`
  asthma\w*, emphysema, pneumonia, allerg\w+, hay ?fever, deviated septum, reflux, ulcers?,
  irritable bowel, co?eliac, crohn\w*, hernia, gastroparesis, fatty liver, (gall|kidney) ?stones?,
  heartburn, enlarged prostate, cancer\w*, tumou?rs?,
  \w*(carcin|melan|lymph|sarc|myel|aden|cyt|blast|gli|glauc)omas?, auto ?immune, lupus, sjogren\w*,
  eczema, chronic (fatigue|pain), covid\w*, influenza, flu, glandular fever, epstein barr, lyme,
  shingles, malaria, sepsis
`;

export const CONDITIONS = [
  ...GENERAL,
  LAY_NAME,
  ...ENDINGS,
  ...SLEEP,
  ...MIND,
  ...BRAIN_AND_NERVES,
  ...HEART_AND_BLOOD,
  ...HORMONES_AND_METABOLISM,
  ...REST_OF_THE_BODY,
];

// Matched in capitals only, since "sad" and "pots" are everyday words.
export const ABBREVIATIONS = list`
  OSA, OSAH?S, CSA, UARS, [AD]SW?P[DS], FASPS, CRSW?D, ISWRD, N24(SWD)?, SWS?D, RLS, PLM[DS], RBD,
  SAD, MDD, GAD, OCD, C?PTSD, ADH?D, ASD, BPD, PMDD, PMS, TBI, TIA, MS, ALS, AF, SVT, CVD, CHD, CAD,
  CHF, DVT, P[Oo]TS, T[12]DM?, PCOS, COPD, G[EO]RD, IB[DS], NAFLD, MASLD, CKD, UTIs?, CFS, HIV,
  TM[DJ]
`;

export const EVERYDAY_LOOKALIKES = list`
  (em|sym|a|tele|anti)pathy, nostalgia, academia, bohemia, (osm|symbi|metamorph|hypn)osis
`;
