/**
 * Oldest first. A palette row is `[modelPart, label, Citadel paint name, samplePoint]`; a row with
 * a sample point takes its color from that point of the project's photo.
 */
export const DEMO_PROJECTS = [
  {
    name: 'Ruined watchtower',
    categoryKey: 'terrain',
    status: 'archived',
    notes: 'Heavy drybrush, lighter towards the top.',
    palette: [
      ['Stone', 'base', 'Mechanicus Standard Grey'],
      ['Stone', 'shade', 'Agrax Earthshade'],
      ['Stone', 'highlight', 'Administratum Grey'],
      ['Beams', 'base', 'Rhinox Hide'],
    ],
  },
  {
    name: 'Swamp troll',
    categoryKey: 'character',
    notes: 'Gloss varnish on the belly and the mouth, so that they look wet.',
    palette: [
      ['Skin', 'shade', 'Caliban Green'],
      ['Skin', 'base', 'Loren Forest'],
      ['Skin', 'highlight', 'Moot Green'],
      ['Belly', 'base', 'Zandri Dust'],
      ['Club', 'base', 'Mournfang Brown'],
    ],
  },
  {
    name: 'Order of the Chevron',
    categoryKey: 'army',
    photoName: 'daylight',
    notes:
      'Prime black, then white from above.\n\nTwo thin coats on the armour. Mask the chevron before the red, and paint the gold trim last.',
    palette: [
      ['Armour', 'shade', 'Kantor Blue'],
      ['Armour', 'base', 'Alaitoc Blue', { x: 0.43, y: 0.42 }],
      ['Armour', 'highlight', 'Teclis Blue'],
      ['Shield', 'base', 'Mephiston Red', { x: 0.7, y: 0.49 }],
      ['Shield', 'highlight', 'Evil Sunz Scarlet'],
      ['Tabard', 'base', 'Ushabti Bone', { x: 0.5, y: 0.62 }],
      ['Tabard', 'shade', 'Agrax Earthshade'],
      ['Sword', 'base', 'Leadbelcher', { x: 0.19, y: 0.3 }],
      ['Sword', 'shade', 'Nuln Oil'],
    ],
  },
];
