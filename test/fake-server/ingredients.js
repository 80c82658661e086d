const FRAGRANCE_ALLERGEN = {
  function: 'Perfuming',
  summary: 'Gives a product its scent, and can cause an allergy.',
  familyIds: ['fragrance-allergens'],
  sensitizerReason: 'A known fragrance allergen',
  sensitiveReason: 'A known fragrance allergen',
  babyReason: 'Fragrance is best avoided on babies',
  sensitiveAdvice: 'If scented products make your skin itch, choose fragrance-free ones.',
};

function createIngredient(inciName, fields) {
  const ingredient = {
    id: inciName.toLowerCase().replaceAll(/\W+/g, '-'),
    inciName,
    commonName: null,
    aliases: [],
    function: 'Skin conditioning',
    summary: 'Helps keep skin soft and comfortable.',
    familyIds: [],
    riskLevel: 'low',
    riskReason: null,
    limitedData: false,
    prohibitedIn: [],
    comedogenic: null,
    comedogenicOrigin: null,
    sensitizerReason: null,
    pregnancyReason: null,
    babyReason: null,
    sensitiveReason: null,
    findings: [
      { source: 'CIR', finding: 'Safe as used', reference: '2019 report', dataDate: '2025' },
      {
        source: 'CosIng',
        finding: 'Listed, with no EU restriction',
        reference: null,
        dataDate: '2026-08-20',
      },
    ],
    citations: [],
    deepText: `${inciName} has been used in skincare for decades. Reviews describe how it is made, what it does and who should take care with it.`,
    pregnancyAdvice: null,
    sensitiveAdvice: null,
    ...fields,
  };
  return {
    ...ingredient,
    sensitizer: ingredient.sensitizerReason !== null,
    pregnancyCaution: ingredient.pregnancyReason !== null,
    babyCaution: ingredient.babyReason !== null,
    sensitiveCaution: ingredient.sensitiveReason !== null,
    sources: ingredient.findings.map(({ source }) => source),
    deepTextPreview: `${ingredient.deepText.split(' ').slice(0, 10).join(' ')}…`,
  };
}

function createCosingFinding(finding, reference) {
  return { source: 'CosIng', finding, reference, dataDate: '2026-08-28' };
}

export const INGREDIENTS = [
  createIngredient('Aqua', { commonName: 'Water', aliases: ['Water', 'Eau'], function: 'Solvent' }),
  createIngredient('Glycerin', {
    function: 'Humectant',
    comedogenic: 0,
    comedogenicOrigin: 'Fulton, 1989',
  }),
  createIngredient('Niacinamide', { commonName: 'Vitamin B3' }),
  createIngredient('Cetearyl Alcohol', { function: 'Emulsifier' }),
  createIngredient('Squalane', { function: 'Emollient' }),
  createIngredient('Dimethicone', { function: 'Emollient', familyIds: ['silicones'] }),
  createIngredient('Panthenol', { commonName: 'Provitamin B5', function: 'Humectant' }),
  createIngredient('Tocopherol', { commonName: 'Vitamin E', function: 'Antioxidant' }),
  createIngredient('Methylparaben', { function: 'Preservative', familyIds: ['parabens'] }),
  createIngredient('Sodium Hyaluronate', { function: 'Humectant' }),
  createIngredient('Sodium Hyaluronate Crosspolymer', {
    function: 'Humectant',
    limitedData: true,
    findings: [createCosingFinding('Listed, with no EU restriction', null)],
  }),
  createIngredient('Isopropyl Myristate', {
    commonName: 'IPM',
    aliases: ['IPM'],
    function: 'Emollient',
    summary: 'A light oil that helps creams spread, but may clog pores.',
    comedogenic: 5,
    comedogenicOrigin: 'Fulton, 1989',
  }),
  createIngredient('Retinol', {
    commonName: 'Vitamin A',
    aliases: ['Vitamin A'],
    summary: 'Speeds up skin renewal, and is limited in the EU.',
    familyIds: ['retinoids'],
    riskLevel: 'moderate',
    riskReason: 'The EU limits it to curb vitamin A intake',
    pregnancyReason: 'Usually avoided, as a precaution',
    sensitiveReason: 'Can cause dryness and stinging',
    pregnancyAdvice: 'Related medicines can harm a pregnancy, so most doctors suggest pausing it.',
    sensitiveAdvice: 'Start with two nights a week, over a plain moisturizer.',
    findings: [createCosingFinding('Limited', 'Annex III, entry 376')],
    citations: ['Regulation (EU) 2024/996'],
  }),
  createIngredient('Parfum', {
    ...FRAGRANCE_ALLERGEN,
    commonName: 'Fragrance',
    aliases: ['Fragrance', 'Perfume'],
    familyIds: [],
    riskLevel: 'moderate',
    riskReason: 'An undisclosed mixture',
  }),
  createIngredient('Linalool', FRAGRANCE_ALLERGEN),
  createIngredient('Butylphenyl Methylpropional', {
    ...FRAGRANCE_ALLERGEN,
    commonName: 'Lilial',
    aliases: ['Lilial'],
    riskLevel: 'high',
    riskReason: 'Banned as toxic to reproduction',
    prohibitedIn: ['eu'],
    findings: [createCosingFinding('Prohibited', 'Annex II, entry 1666')],
  }),
  createIngredient('Methylisothiazolinone', {
    commonName: 'MIT',
    aliases: ['MIT'],
    function: 'Preservative',
    familyIds: ['isothiazolinones'],
    riskLevel: 'high',
    riskReason: 'Barred from leave-on products in the EU',
    sensitizerReason: 'A frequent cause of contact allergy',
    sensitiveReason: 'A frequent cause of contact allergy',
  }),
  createIngredient('Citronellol', FRAGRANCE_ALLERGEN),
  createIngredient('Geraniol', FRAGRANCE_ALLERGEN),
  createIngredient('Adapalene', {
    commonName: 'Retinoid medicine',
    function: 'Acne treatment',
    summary: 'A retinoid medicine that unclogs pores and calms acne.',
    familyIds: ['retinoids'],
    riskLevel: 'high',
    riskReason: 'A medicine, prescription-only in most countries',
    pregnancyReason: 'Not for use when pregnant or planning to be',
    findings: [],
    citations: [
      'European Medicines Agency, Retinoid-containing medicinal products: referral (2018)',
      'MotherToBaby fact sheet, Topical Acne Treatments',
    ],
  }),
  createIngredient(
    'Acrylamidopropyltrimonium Chloride/Hydroxyethyl Acrylate/Sodium Acryloyldimethyl Taurate/Vinyl Isodecanoate Crosspolymer',
    {
      id: 'long-name',
      function: 'Film former',
      sensitiveReason: 'Can cause dryness and stinging',
    },
  ),
];

export const FAMILIES = Object.entries({
  Parabens: ['Methylparaben', 'Propylparaben', 'Ethylparaben'],
  'Fragrance allergens': ['Limonene', 'Linalool', 'Citronellol'],
  Isothiazolinones: ['Methylisothiazolinone', 'Methylchloroisothiazolinone'],
  'Formaldehyde releasers': ['DMDM Hydantoin', 'Diazolidinyl Urea'],
  Retinoids: ['Retinyl Palmitate', 'Retinol'],
  Sulfates: ['Sodium Laureth Sulfate', 'Sodium Lauryl Sulfate'],
  Silicones: ['Dimethicone', 'Cyclopentasiloxane'],
  'Drying alcohols': ['Alcohol', 'Alcohol Denat.'],
  Lanolin: ['Lanolin', 'Lanolin Alcohol'],
}).map(([name, exampleNames]) => ({
  id: name.toLowerCase().replaceAll(' ', '-'),
  name,
  description: `${exampleNames[0]} and the ingredients related to it.`,
  memberCount: 24,
  exampleNames,
}));

export function findIngredient(ingredientId) {
  return INGREDIENTS.find(({ id }) => id === ingredientId) ?? null;
}
