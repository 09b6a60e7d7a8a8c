/** The blocks that the invoice, the contract and the visit report are made of. */
import {prepareLogo} from './images';
import type {Cell, Paragraph, PdfWriter} from './PdfWriter';
import {COLORS, TONES, type Tone} from './styles';

export const SECTION_GAP = 22;
export const TABLE_PADDING = {paddingX: 12, paddingY: 8};

const LOGO_SIZE = {width: 170, height: 48};
const PILL_HEIGHT = 20;
const PICTURE_GAP = 16;
const CAPTION_HEIGHT = 26;
const HEADING_HEIGHT = 24;

interface Letterhead {
  logo?: Buffer;
  companyName: string;
  companyAddress: string;
  title: string;
  subtitle: string;
  status: {label: string; tone: Tone};
}

interface Picture {
  image: Buffer | undefined;
  /** One short line. */
  caption: string;
}

function drawStatusPill(
  writer: PdfWriter,
  {label, tone}: Letterhead['status'],
  y: number,
) {
  const document = writer.setTextStyle('strong');
  const width = document.widthOfString(label) + PILL_HEIGHT;
  const x = writer.left + writer.width - width;
  document
    .roundedRect(x, y, width, PILL_HEIGHT, PILL_HEIGHT / 2)
    .fill(TONES[tone].background)
    .fillColor(TONES[tone].text)
    .text(label, x + PILL_HEIGHT / 2, y + PILL_HEIGHT / 2, {
      baseline: 'middle',
      lineBreak: false,
    });
}

export function drawLetterhead(writer: PdfWriter, letterhead: Letterhead) {
  const {document, left} = writer;
  const top = document.y;
  const hasLogo = writer.drawImage(prepareLogo(letterhead.logo), {
    x: left,
    y: top,
    ...LOGO_SIZE,
  });
  const bottom = top + (hasLogo ? LOGO_SIZE.height : PILL_HEIGHT);
  drawStatusPill(writer, letterhead.status, bottom - PILL_HEIGHT);
  document.y = bottom + 10;
  writer.writeRow([
    {
      paragraphs: [
        {text: letterhead.companyName, style: hasLogo ? 'heading' : 'figure'},
        {text: letterhead.companyAddress, style: 'muted'},
      ],
    },
    {
      align: 'right',
      paragraphs: [
        {text: letterhead.title, style: 'title'},
        {text: letterhead.subtitle, style: 'strong'},
      ],
    },
  ]);
  writer.addSpace(16);
  writer.drawRule();
  writer.addSpace(SECTION_GAP);
}

/** A small label over a bold value and any further lines. */
export function createFactCell(
  label: string,
  value: string,
  ...details: Paragraph['text'][]
): Cell {
  return {
    paragraphs: [
      {text: label.toUpperCase(), style: 'label'},
      {text: value, style: 'strong'},
      ...details.map((text): Paragraph => ({text, style: 'muted'})),
    ],
  };
}

/** Stays on the same page as the first `contentHeight` points of its section. */
export function drawHeading(
  writer: PdfWriter,
  text: string,
  contentHeight = 70,
) {
  writer.addSpace(SECTION_GAP);
  writer.reserveSpace(HEADING_HEIGHT + contentHeight);
  writer.writeText(text, 'heading');
  writer.addSpace(5);
}

/** Draws nothing without `text`. */
export function drawTextSection(
  writer: PdfWriter,
  heading: string,
  text: string | null,
) {
  if (text) {
    drawHeading(writer, heading);
    writer.writeText(text);
  }
}

export function drawTable(
  writer: PdfWriter,
  columns: (Omit<Cell, 'paragraphs'> & {title: string})[],
  rows: string[][],
) {
  function createCells(texts: string[], style: Paragraph['style']): Cell[] {
    return columns.map((column, index) => ({
      ...column,
      paragraphs: [{text: texts[index], style}],
    }));
  }
  const titles = columns.map(({title}) => title.toUpperCase());
  writer.writeRow(createCells(titles, 'label'), {
    ...TABLE_PADDING,
    background: COLORS.inset,
  });
  for (const row of rows) {
    writer.writeRow(createCells(row, 'body'), TABLE_PADDING);
    writer.drawRule();
  }
}

/** Framed pictures in two columns. A missing or damaged one shows `placeholder`. */
export function drawPictures(
  writer: PdfWriter,
  pictures: Picture[],
  {height, placeholder}: {height: number; placeholder: string},
) {
  const {document} = writer;
  const width = (writer.width - PICTURE_GAP) / 2;
  for (let index = 0; index < pictures.length; index += 2) {
    writer.reserveSpace(height + CAPTION_HEIGHT);
    const {y} = document;
    pictures.slice(index, index + 2).forEach(({image, caption}, column) => {
      const x = writer.left + column * (width + PICTURE_GAP);
      if (!writer.drawImage(image, {x, y, width, height}, 'center')) {
        writer.setTextStyle('muted').text(placeholder, x, y + height / 2, {
          width,
          align: 'center',
          baseline: 'middle',
        });
      }
      document.rect(x, y, width, height).lineWidth(0.75).stroke(COLORS.rule);
      writer
        .setTextStyle('footer')
        .text(caption, x, y + height + 4, {lineBreak: false});
    });
    document.y = y + height + CAPTION_HEIGHT;
  }
}
