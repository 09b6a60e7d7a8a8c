/** Worker script: returns the visible sheets of an XLSX or XLS file as text cells. */
const {Buffer} = require('node:buffer');
const {workerData} = require('node:worker_threads');
const {read, SSF} = require('@e965/xlsx');
const {zipSync} = require('fflate');
const {
  checkRowCount,
  isZipArchive,
  postResult,
  unpackArchive,
} = require('./fileContent');

/** Excel keeps 15 significant digits and replaces the others with zeros. */
const MIN_ROUNDED_NUMBER = 1e15;

const FORMAT_LITERAL = /\\.|"[^"]*"|\[[^\]]*\]/g;
const DIGIT_MASK = /^[0#\s();-]+$/;
const FILLED_ROW_END = '</c></row>';

/** A digit mask such as 000\.000\.000\-00 restores leading zeros. Other formats would round. */
function formatNumber(value, format = 'General') {
  if (Math.abs(value) >= MIN_ROUNDED_NUMBER) {
    return value.toExponential().toUpperCase();
  }
  if (SSF.is_date(format)) {
    return SSF.format('yyyy-mm-dd', value);
  }
  const isDigitMask = DIGIT_MASK.test(format.replace(FORMAT_LITERAL, ''));
  return isDigitMask && Number.isInteger(value)
    ? SSF.format(format, value)
    : String(value);
}

function formatCell(cell) {
  if (!cell) {
    return '';
  }
  const {t: type, v: value, z: format, f: formula} = cell;
  if (type === 'e' || (formula && (type === 'z' || value === undefined))) {
    return '#VALUE!';
  }
  return type === 'n' ? formatNumber(value, format) : String(value ?? '');
}

function listRows(sheet) {
  const rows = [];
  // The array is sparse, and forEach skips its holes.
  sheet['!data']?.forEach((rowCells, index) => {
    const cells = Array.from(rowCells, formatCell);
    cells.length = cells.findLastIndex(cell => cell.trim()) + 1;
    if (cells.length > 0) {
      rows.push({number: index + 1, cells});
    }
  });
  return rows;
}

/** SheetJS inflates without a size limit, so it is given an uncompressed archive. */
function repackWithinLimits(content) {
  const entries = unpackArchive(content, /\.(xml|rels)$/i);
  const maxCount = workerData.maxRows + workerData.maxHeaderRows;
  for (const {buffer, byteOffset, length} of Object.values(entries)) {
    const xml = Buffer.from(buffer, byteOffset, length);
    checkRowCount(xml, FILLED_ROW_END, maxCount);
  }
  const archive = zipSync(entries, {level: 0});
  return Buffer.from(archive.buffer, archive.byteOffset, archive.length);
}

function readWorkbook(content) {
  const bytes = isZipArchive(content)
    ? repackWithinLimits(content)
    : Buffer.from(content);
  const workbook = read(bytes, {
    dense: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
  });
  return workbook.SheetNames.filter(
    (_name, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
  ).map(name => ({name, rows: listRows(workbook.Sheets[name])}));
}

postResult(readWorkbook, 'not_a_spreadsheet');
