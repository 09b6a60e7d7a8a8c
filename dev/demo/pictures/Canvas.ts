import {PNG} from 'pngjs';

export type Point = readonly [x: number, y: number];

/** A minimal raster for demo pictures. Colours are 0xRRGGBB. */
export class Canvas {
  private readonly image: PNG;

  constructor(
    readonly width: number,
    readonly height: number,
    background: number,
  ) {
    this.image = new PNG({width, height});
    this.image.data.fill(0xff);
    this.fillRectangle([0, 0], [width, height], background);
  }

  fillRectangle(
    [left, top]: Point,
    [right, bottom]: Point,
    color: number,
  ): void {
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) {
        this.blendPixel(x, y, color, 1);
      }
    }
  }

  fillCircle([centerX, centerY]: Point, radius: number, color: number): void {
    for (let y = Math.floor(centerY - radius); y <= centerY + radius; y++) {
      for (let x = Math.floor(centerX - radius); x <= centerX + radius; x++) {
        const depth = radius - Math.hypot(x - centerX, y - centerY);
        this.blendPixel(x, y, color, Math.min(1, depth));
      }
    }
  }

  /** Strokes the curve that `getPoint` describes as `progress` runs from 0 to 1. */
  strokeCurve(
    getPoint: (progress: number) => Point,
    lineWidth: number,
    color: number,
  ): void {
    const stepCount = 1500;
    for (let step = 0; step <= stepCount; step++) {
      this.fillCircle(getPoint(step / stepCount), lineWidth / 2, color);
    }
  }

  toPng(): Buffer {
    return PNG.sync.write(this.image, {colorType: 2, filterType: 2});
  }

  private blendPixel(
    x: number,
    y: number,
    color: number,
    opacity: number,
  ): void {
    if (opacity <= 0 || x < 0 || y < 0 || x >= this.width || y >= this.height) {
      return;
    }
    const {data} = this.image;
    for (let channel = 0; channel < 3; channel++) {
      const offset = (y * this.width + x) * 4 + channel;
      const value = Math.floor(color / 256 ** (2 - channel)) % 256;
      data[offset] = value * opacity + data.readUInt8(offset) * (1 - opacity);
    }
  }
}
