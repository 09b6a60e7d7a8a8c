import {foldText} from '../../../domain/core/text';

/** "Total", "Total: 120" and "Total de clientes", but not "Total Fitness Ltd". */
const TOTAL_LABEL =
  /^(grand |sub-? ?)?(totals?|totales|totais|sum|soma|suma)( (de|of|general|geral|customers|clients|clientes|rows|records|registros|filas|linhas))*[\s:=\d.,()]*(customers|clientes|rows|records|registros)?\)?$/;

/** The only filled cell of a report's last lines. */
const FOOTER_TEXT =
  /^(#|\(?\d+ (rows?|records?|customers|clientes|registros?)\b|(page|pagina) \d|(source|fuente|fonte|notes?|notas?|obs):|(generated|exported|printed|generado|gerado|exportado|impress?o|emitido)\b|[^\p{L}\d]+$)/u;

/** False for a total, a footer, and a header that is repeated on each page. */
export function isDataRow(cells: string[], headers: string[]): boolean {
  const filledCells = cells.filter(cell => cell.trim());
  const firstText = foldText(filledCells[0] ?? '');
  const isFooter = filledCells.length === 1 && FOOTER_TEXT.test(firstText);
  const isHeader = headers.every(
    (header, index) => header === (cells[index] ?? '').trim(),
  );
  return !TOTAL_LABEL.test(firstText) && !isFooter && !isHeader;
}
