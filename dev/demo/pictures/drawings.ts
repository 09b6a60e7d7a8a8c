/** The PNG files of demo attachments. */
import {Canvas, type Point} from './Canvas';

const CABLE_COLOR = 0x1e293b;

function drawCable(
  canvas: Canvas,
  from: Point,
  to: Point,
  sag: number,
  color = CABLE_COLOR,
): void {
  canvas.strokeCurve(
    progress => [
      from[0] + (to[0] - from[0]) * progress,
      from[1] +
        (to[1] - from[1]) * progress +
        sag * Math.sin(Math.PI * progress),
    ],
    6,
    color,
  );
}

export function drawSplitterBox(): Buffer {
  const canvas = new Canvas(640, 480, 0xbfdbfe);
  canvas.fillCircle([60, 520], 170, 0x4d9a6a);
  canvas.fillCircle([560, 540], 190, 0x3f8659);
  canvas.fillRectangle([292, 0], [348, 480], 0x9a8f84);
  canvas.fillRectangle([284, 72], [356, 86], 0x64748b);
  drawCable(canvas, [0, 50], [290, 80], 36);
  drawCable(canvas, [350, 80], [640, 40], 36);
  drawCable(canvas, [280, 330], [0, 260], 80);
  drawCable(canvas, [340, 330], [640, 220], 96);
  drawCable(canvas, [364, 330], [640, 150], 90);
  canvas.fillRectangle([250, 150], [390, 330], 0x334155);
  canvas.fillRectangle([260, 160], [380, 320], 0x475569);
  canvas.fillRectangle([284, 190], [356, 222], 0xfde68a);
  for (let x = 268; x < 376; x += 14) {
    canvas.fillRectangle([x, 330], [x + 8, 346], 0x10b981);
  }
  return canvas.toPng();
}

export function drawInstalledOnu(): Buffer {
  const canvas = new Canvas(640, 480, 0xe7dfd1);
  canvas.fillRectangle([0, 330], [640, 480], 0xa9794f);
  canvas.fillRectangle([96, 110], [160, 174], 0xffffff);
  drawCable(canvas, [128, 186], [220, 320], 70, 0xeab308);
  canvas.fillRectangle([120, 174], [136, 198], 0x10b981);
  canvas.fillRectangle([246, 130], [258, 280], 0xf8fafc);
  canvas.fillRectangle([472, 130], [484, 280], 0xf8fafc);
  canvas.fillRectangle([216, 270], [514, 350], 0xffffff);
  canvas.fillRectangle([216, 350], [514, 360], 0xcbd5e1);
  for (let x = 290; x <= 440; x += 30) {
    canvas.fillCircle([x, 312], 7, 0x22c55e);
  }
  return canvas.toPng();
}

/** A looping scribble whose shape depends on `name`. */
export function drawSignature(name: string): Buffer {
  const canvas = new Canvas(600, 240, 0xffffff);
  const loopCount = 4 + (name.length % 4);
  const phase = name.charCodeAt(0);
  canvas.strokeCurve(
    progress => {
      const angle = 2 * Math.PI * loopCount * progress;
      const size =
        (1 - 0.85 * progress) * (1 + 0.4 * Math.sin(0.43 * angle + phase));
      const rise = -62 * size * Math.cos(angle);
      return [
        80 + 450 * progress + 28 * size * Math.sin(angle) + 0.35 * rise,
        130 - rise - 14 * progress,
      ];
    },
    5,
    0x0f172a,
  );
  return canvas.toPng();
}
