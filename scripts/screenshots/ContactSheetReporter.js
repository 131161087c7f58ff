import fs from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import chunk from 'lodash/chunk';
import escape from 'lodash/escape';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { findChromium } from '../../test/browser/support/findChromium';
import { OUTPUT_DIRECTORY } from './outputDirectory';

const SHEET_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'contact-sheets');
const MAX_ROW_WIDTH = 1700;
const ROWS_PER_SHEET = 2;
const SHEET_STYLE = `
  body { width: max-content; margin: 0; padding: 6px; background: #8a8a8a; font: 15px sans-serif }
  div { display: flex }
  figure { margin: 6px; overflow: hidden; white-space: nowrap }
  img { display: block; width: 100%; margin-top: 4px }`;

function packRows(captures) {
  const rows = [];
  for (const capture of captures) {
    const lastRow = rows.at(-1);
    if (lastRow && sumBy(lastRow, 'width') + capture.width <= MAX_ROW_WIDTH) lastRow.push(capture);
    else rows.push([capture]);
  }
  return rows;
}

function formatFigure({ name, filePath, width }) {
  const source = `data:image/png;base64,${fs.readFileSync(filePath, 'base64')}`;
  return `<figure style="width: ${width}px">${escape(name)}<img src="${source}"></figure>`;
}

function formatSheet(rows) {
  const body = rows.map(row => `<div>${row.map(formatFigure).join('')}</div>`).join('');
  return `<!doctype html><style>${SHEET_STYLE}</style>${body}`;
}

/** Lays out the captures of a run side by side, several to a PNG. */
export default class ContactSheetReporter {
  captures = [];

  onTestEnd(_test, result) {
    const annotations = result.annotations.filter(({ type }) => type === 'capture');
    this.captures.push(...annotations.map(({ description }) => JSON.parse(description)));
  }

  async onEnd() {
    if (this.captures.length === 0) return;
    fs.rmSync(SHEET_DIRECTORY, { recursive: true, force: true });
    const sheets = chunk(packRows(sortBy(this.captures, 'width')), ROWS_PER_SHEET);
    const browser = await chromium.launch({ executablePath: findChromium() });
    const page = await browser.newPage();
    for (const [index, rows] of sheets.entries()) {
      const sheetPath = path.join(SHEET_DIRECTORY, `${index + 1}.png`);
      await page.setContent(formatSheet(rows));
      await page.locator('body').screenshot({ path: sheetPath });
      console.log(`Contact sheet: ${sheetPath}`);
    }
    await browser.close();
  }
}
