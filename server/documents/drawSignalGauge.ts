import type {SignalGrade} from '../../domain/ftth/signalGrade';
import {getScaleFraction, SIGNAL_BANDS} from '../../domain/ftth/signalScale';
import type {PdfWriter} from './pdf/PdfWriter';
import {COLORS} from './pdf/styles';

const BAR_HEIGHT = 8;
const BAND_GAP = 2;
const MARKER_RADIUS = 6;

const FAILING_COLOR = '#EF4444';
const PASSING_COLORS: Partial<Record<SignalGrade, string>> = {
  good: '#10B981',
  marginal: '#F59E0B',
};

export function drawSignalGauge(writer: PdfWriter, signalDbm: number) {
  const {document, left, width} = writer;
  const centerY = document.y + MARKER_RADIUS;
  const getX = (dbm: number) => left + getScaleFraction(dbm) * width;

  for (const {grade, fromDbm, toDbm} of SIGNAL_BANDS) {
    const x = getX(fromDbm);
    document
      .roundedRect(
        x,
        centerY - BAR_HEIGHT / 2,
        getX(toDbm) - x - BAND_GAP,
        BAR_HEIGHT,
        BAR_HEIGHT / 2,
      )
      .fill(PASSING_COLORS[grade] ?? FAILING_COLOR);
  }
  document
    .circle(getX(signalDbm), centerY, MARKER_RADIUS)
    .lineWidth(2.5)
    .fillAndStroke('white', COLORS.text);
  writer.addSpace(2 * MARKER_RADIUS);
}
