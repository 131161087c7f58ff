/** Source files that belong to another file's brand. Citadel became Warhammer Colour in 2026. */
export const BRAND_IDS_BY_SLUG = { 'citadel-colour': 'citadel', 'warhammer-colour': 'citadel' };

/** Listed before the other brands, which follow in alphabetical order. */
export const MAIN_BRAND_IDS = ['citadel', 'vallejo', 'army-painter', 'ak-interactive'];

/** Listed before a brand's other lines, so that they win ties in search and ranking. */
export const MAIN_LINES = {
  citadel: ['Base', 'Layer', 'Shade', 'Contrast', 'Dry', 'Technical', 'Tone Pro', 'Air'],
  vallejo: ['Model Color', 'Game Color', 'Xpress Color', 'Model Air', 'Game Air'],
  'army-painter': [
    'Warpaints Fanatic',
    'Warpaints Fanatic Wash',
    'Speedpaint 2.0',
    'Warpaints Air',
  ],
  'ak-interactive': ['Standard (3rd Gen)', 'Intense (3rd Gen)', 'Metallic (3rd Gen)'],
  'monument-pro-acryl': ['Standard', 'Signature Series'],
  reaper: ['Master Series Paints Core Colors', 'Master Series Paints Bones'],
  scale75: ['Scale Color Range', 'Fantasy & Games Range'],
};

/** Display names that differ from the source's. The source name becomes an alias. */
export const BRAND_NAMES = {
  'ak-real-color': 'AK Real Colors',
  'ammo-mig': 'AMMO',
  'bear-cavalry': 'Bear Cavalry',
  citadel: 'Citadel',
  'coat-darmes': "Coat d'Arms",
  'colour-forge': 'Colour Forge',
  createx: 'Createx',
  golden: 'Golden',
  hataka: 'Hataka',
  'monument-pro-acryl': 'Pro Acryl',
  'mr-hobby': 'Mr. Hobby',
  p3: 'P3',
  'secret-weapon-miniatures': 'Secret Weapon',
};

/** Other names that painters and inventory exports use. Case, spaces and punctuation are ignored. */
export const BRAND_ALIASES = {
  'ak-interactive': ['AK'],
  'alclad-ii': ['Alclad', 'Alclad 2'],
  'ammo-mig': ['AMMO by Mig', 'AMMO of Mig', 'AMMO Mig', 'Mig AMMO', 'Mig', 'Mig Jimenez'],
  'andrea-color': ['Andrea', 'Andrea Miniatures'],
  'army-painter': ['The Army Painter', 'AP', 'TAP'],
  badger: ['Badger Air-Brush'],
  citadel: ['Games Workshop', 'GW', 'Warhammer'],
  'coat-darmes': ['CDA'],
  'cuttlefish-colors': ['Cuttlefish'],
  'daler-rowney': ['Daler'],
  darkstar: ['Darkstar Miniatures'],
  folkart: ['Plaid FolkArt'],
  foundry: ['Wargames Foundry'],
  golden: ['Golden Artist Colors'],
  'green-stuff-world': ['GSW'],
  'huge-miniatures': ['Huge Minis'],
  instar: ['INSTAR Paint'],
  kaleido: ['Kaleido', 'Gaahleri'],
  'kimera-kolors': ['Kimera', 'Kimera Models'],
  'mindtaker-miniatures': ['MindTaker'],
  'mindwork-games': ['MindWork'],
  'mission-models': ['MMP'],
  'monument-pro-acryl': ['Monument', 'Monument Hobbies', 'Monument Hobbies Pro Acryl'],
  'mr-hobby': ['Gunze', 'Gunze Sangyo', 'GSI Creos'],
  'mr-paint': ['MRP'],
  'nocturna-models': ['Nocturna'],
  p3: ['Formula P3', 'Privateer Press', 'Steamforged'],
  reaper: ['Reaper Miniatures', 'Reaper MSP', 'MSP'],
  scale75: ['Scale 75', 'S75'],
  'titan-arts': ['Titan'],
  'two-thin-coats': ['TTC', 'Duncan Rhodes'],
  vallejo: ['Acrylicos Vallejo', 'AV'],
};
