/**
 * A top-to-bottom layout over PDFKit, measured in points. Text is never cut:
 * whatever does not fit continues on the next page.
 */
import {toPrintableText} from './fonts';
import {exceedsPixelLimit} from './images';
import {COLORS, TEXT_STYLES, type TextStyleName} from './styles';

const LINE_GAP = 2.5;
const COLUMN_GAP = 20;
/** A row up to this height moves to the next page whole instead of splitting. */
const MAX_UNSPLIT_HEIGHT = 160;

export interface Paragraph {
  /** A paragraph without text takes no room. */
  text: string | null | undefined;
  style: TextStyleName;
}

export interface Cell {
  paragraphs: Paragraph[];
  /** The cell's share of the row width, relative to the other cells. */
  weight?: number;
  align?: 'left' | 'right' | 'center';
}

export interface RowOptions {
  paddingX?: number;
  paddingY?: number;
  background?: string;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export class DamagedImageError extends Error {
  constructor(readonly image: Buffer, cause: unknown) {
    super(`PDFKit cannot embed an image of ${image.length} bytes`, {cause});
  }
}

export class PdfWriter {
  readonly left: number;
  readonly width: number;

  constructor(
    readonly document: PDFKit.PDFDocument,
    private readonly damagedImages: ReadonlySet<Buffer>,
  ) {
    const {margins, width} = document.page;
    this.left = margins.left;
    this.width = width - margins.left - margins.right;
  }

  setTextStyle(styleName: TextStyleName): PDFKit.PDFDocument {
    const {font, size, color} = TEXT_STYLES[styleName];
    return this.document.font(font).fontSize(size).fillColor(color);
  }

  addSpace(height: number) {
    this.document.y += height;
  }

  /** Starts a new page unless `height` fits on the current one. */
  reserveSpace(height: number) {
    if (this.document.y + height > this.document.page.maxY()) {
      this.document.addPage();
    }
  }

  drawRule() {
    const {document, left, width} = this;
    document
      .moveTo(left, document.y)
      .lineTo(left + width, document.y)
      .lineWidth(0.75)
      .stroke(COLORS.rule);
  }

  writeText(text: string, style: TextStyleName = 'body') {
    this.writeParagraphs({paragraphs: [{text, style}]}, this.left, this.width);
  }

  /** Writes `cells` side by side. */
  writeRow(
    cells: Cell[],
    {paddingX = 0, paddingY = 0, background}: RowOptions = {},
  ) {
    const {document} = this;
    const columns = this.measureColumns(cells, paddingX);
    const rowHeight =
      Math.max(...columns.map(({height}) => height)) + 2 * paddingY;
    this.reserveSpace(Math.min(rowHeight, MAX_UNSPLIT_HEIGHT));

    const {page: firstPage, y: top} = document;
    if (background) {
      document
        .roundedRect(this.left, top, this.width, rowHeight, 6)
        .fill(background);
    }
    // The tallest cell is written last, so the others stay on the first page.
    columns.sort((first, second) => first.height - second.height);
    for (const {cell, x, width} of columns) {
      if (document.page === firstPage) {
        document.y = top + paddingY;
      }
      this.writeParagraphs(cell, x, width);
    }
    this.addSpace(paddingY);
  }

  /** Fits `image` into `box`. Returns false if it is missing or damaged. */
  drawImage(image: Buffer | undefined, box: Box, align?: 'center'): boolean {
    if (!image || exceedsPixelLimit(image) || this.damagedImages.has(image)) {
      return false;
    }
    try {
      this.document.image(image, box.x, box.y, {
        fit: [box.width, box.height],
        align,
        valign: 'center',
      });
      return true;
    } catch (error) {
      throw new DamagedImageError(image, error);
    }
  }

  private measureColumns(cells: Cell[], paddingX: number) {
    const totalWeight = cells.reduce((sum, {weight = 1}) => sum + weight, 0);
    const totalWidth =
      this.width - 2 * paddingX - COLUMN_GAP * (cells.length - 1);
    let nextX = this.left + paddingX;
    return cells.map(cell => {
      const x = nextX;
      const width = (totalWidth * (cell.weight ?? 1)) / totalWeight;
      nextX += width + COLUMN_GAP;
      return {cell, x, width, height: this.measureParagraphs(cell, width)};
    });
  }

  private measureParagraphs({paragraphs}: Cell, width: number): number {
    let height = 0;
    for (const {text, style} of paragraphs) {
      if (text) {
        height += this.setTextStyle(style).heightOfString(
          toPrintableText(text),
          {width, lineGap: LINE_GAP},
        );
      }
    }
    return height;
  }

  private writeParagraphs({paragraphs, align}: Cell, x: number, width: number) {
    for (const {text, style} of paragraphs) {
      if (text) {
        this.setTextStyle(style).text(
          toPrintableText(text),
          x,
          this.document.y,
          {width, align, lineGap: LINE_GAP},
        );
      }
    }
  }
}
