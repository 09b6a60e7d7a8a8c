import type {z} from 'zod';
import type {Coordinates} from '../../../domain/core/geo';
import {parseCoordinates} from '../../../domain/core/parseCoordinates';
import {removeInvisibleCharacters} from '../../../domain/core/text';
import type {ImportField} from '../../../domain/imports/columns';
import type {ServiceStatus} from '../../../domain/services/records';
import {parseRowValue, RowRefusedError} from '../RowRefusedError';
import {parseStatus} from './statuses';

const PLACEHOLDER =
  /^([-–—.?]+|n\/[ad]|n\.a\.|s\/[nd]|null|none|\\N|(sem|sin) (cpf|dni|documento|e-?mail)|no tiene|n[aã]o (tem|possui|informado))$/i;
const FORMULA_ERROR = /^#(N\/[AD]|[¡¿]?[A-ZÚ/0]+[!?]|#{2,})$/;

/** The two ways in which exports keep a cell as text: ="007" and '+55. */
const TEXT_FORMULA = /^="(.*)"$/;
const TEXT_PREFIX = /^'(?=[-=+@\d＝＋－＠])/;

const SCIENTIFIC_NOTATION = /^(\d)(?:[.,](\d+))?E\+(\d+)$/i;
const ZERO_FRACTION = /^(\d+)[.,]00?$/;
const INTEGER = /^\+?(\d+|\d[.,\s]\d{3})$/;
const ACCOUNTING_NEGATIVE = /^\(([\d.]+)\)$|^([\d.]+)-$/;
const DECIMAL_WITH_EXPONENT = /^[-+]?\d+(\.\d+)?E[-+]?\d+$/i;

/** Rewrites a decimal comma, an exponent, and the negatives (23.5) and 23.5-. */
function normalizeDegrees(text = ''): string {
  const decimal = text.replace(',', '.').replace(ACCOUNTING_NEGATIVE, '-$1$2');
  return DECIMAL_WITH_EXPONENT.test(decimal)
    ? Number(decimal).toFixed(12)
    : decimal;
}

export type ColumnIndexes = ReadonlyMap<string | null, number>;

/**
 * Reads the cells of one row by field. An empty cell or an absent column gives
 * undefined, and an invalid value throws `RowRefusedError`.
 */
export class RowCells {
  constructor(
    private readonly cells: string[],
    private readonly columnIndexes: ColumnIndexes,
  ) {}

  private readCell(field: ImportField): string | undefined {
    const index = this.columnIndexes.get(field);
    const text = index === undefined ? undefined : this.cells[index]?.trim();
    if (text && FORMULA_ERROR.test(text)) {
      throw new RowRefusedError('cell_error', field);
    }
    return text || undefined;
  }

  readText(field: ImportField): string | undefined {
    const cell = this.readCell(field);
    if (cell === undefined) {
      return undefined;
    }
    const text = removeInvisibleCharacters(cell)
      .replace(TEXT_FORMULA, '$1')
      .replace(TEXT_PREFIX, '')
      .trim();
    return text && !PLACEHOLDER.test(text) ? text : undefined;
  }

  /** Reads digits that a spreadsheet may have saved as a floating-point number. */
  readIdentifier(field: ImportField): string | undefined {
    const text = this.readText(field);
    const [, firstDigit, otherDigits = '', exponent] =
      text?.match(SCIENTIFIC_NOTATION) ?? [];
    if (firstDigit === undefined) {
      return text?.replace(ZERO_FRACTION, '$1');
    }
    if (otherDigits.length !== Number(exponent)) {
      throw new RowRefusedError('number_rounded', field);
    }
    return firstDigit + otherDigits;
  }

  /** Trims the cell but takes nothing in it for a placeholder or an escape. */
  readPassword(field: ImportField): string | undefined {
    const text = this.readCell(field);
    if (text && SCIENTIFIC_NOTATION.test(text)) {
      throw new RowRefusedError('number_rounded', field);
    }
    return text;
  }

  readInteger(field: ImportField, schema: z.ZodNumber): number | undefined {
    const text = this.readIdentifier(field);
    if (text === undefined) {
      return undefined;
    }
    return parseRowValue(
      field,
      schema,
      INTEGER.test(text) ? Number(text.replace(/\D/g, '')) : text,
    );
  }

  readStatus(field: ImportField): ServiceStatus | undefined {
    const text = this.readText(field);
    const status = text === undefined ? undefined : parseStatus(text);
    if (text && !status) {
      throw new RowRefusedError('unknown_status', field);
    }
    return status;
  }

  /** Reads a latitude and a longitude column, or one column that holds both. */
  readPosition(...fields: ImportField[]): Coordinates | undefined {
    const texts = fields.map(field => this.readText(field));
    if (!texts.some(Boolean)) {
      return undefined;
    }
    if (texts.includes(undefined)) {
      throw new RowRefusedError('required', fields[texts.indexOf(undefined)]);
    }
    const angles = fields.length > 1 ? texts.map(normalizeDegrees) : texts;
    const position = parseCoordinates(angles.join('; '));
    if (!position.ok) {
      const {code, params} = position.problem;
      throw new RowRefusedError(code, 'coordinates', params);
    }
    // Other systems write 0, 0 for an unknown position.
    const {lat, lng} = position.value;
    return lat === 0 && lng === 0 ? undefined : position.value;
  }
}
