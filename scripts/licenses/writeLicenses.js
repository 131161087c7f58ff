// `npm run licenses:build`: run it after changing a dependency or a font.
const fs = require('node:fs');
const { collectLicenses, OUTPUT_PATH } = require('./collectLicenses');

fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(collectLicenses(), null, 2)}\n`);
