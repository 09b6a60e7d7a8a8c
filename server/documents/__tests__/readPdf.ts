// pdf2json reads this setting when it loads, so it cannot be a hoisted import.
process.env.PDF2JSON_DISABLE_LOGS = '1';
const PDFParser = require('pdf2json');

/** The text of each page of `pdf`, in drawing order, with white space collapsed. */
function readPdfPages(pdf: Buffer): Promise<string[]> {
  const parser = new PDFParser();
  return new Promise((resolve, reject) => {
    parser.on('pdfParser_dataError', reject);
    parser.on('pdfParser_dataReady', ({Pages}) =>
      resolve(
        Pages.map(({Texts}) =>
          Texts.flatMap(({R}) => R.map(({T}) => T))
            .join(' ')
            .replace(/\s+/g, ' '),
        ),
      ),
    );
    // The parser ignores a buffer's offset, so it gets one with memory of its own.
    parser.parseBuffer(Buffer.from(new Uint8Array(pdf).buffer));
  });
}

export async function readPdfText(pdf: Buffer): Promise<string> {
  return (await readPdfPages(pdf)).join(' ');
}

export function countPdfImages(pdf: Buffer): number {
  const source = pdf.toString('latin1');
  // A transparency mask is stored as a further image.
  return source.split('/Subtype /Image').length - source.split('/SMask').length;
}
