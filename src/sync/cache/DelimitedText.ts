/** A list of strings kept as one text, which is faster to scan than an array. */
export class DelimitedText {
  private startOffsets: Uint32Array | undefined;

  constructor(
    private readonly text: string,
    private readonly separator: string,
    private readonly length: number,
  ) {}

  get(index: number): string {
    return this.text.slice(
      this.getStartOffset(index),
      this.getStartOffset(index + 1) - 1,
    );
  }

  /** The first index at or after `startIndex` whose item contains `substring`, or -1. */
  findIndex(substring: string, startIndex = 0): number {
    if (startIndex >= this.length) {
      return -1;
    }
    const offset = this.text.indexOf(
      substring,
      startIndex === 0 ? 0 : this.getStartOffset(startIndex),
    );
    if (offset < 0) {
      return -1;
    }
    let index = startIndex;
    while (this.getStartOffset(index + 1) <= offset) {
      index++;
    }
    return index;
  }

  private getStartOffset(index: number): number {
    this.startOffsets ??= this.findStartOffsets();
    return this.startOffsets[index] ?? this.text.length + 1;
  }

  private findStartOffsets(): Uint32Array {
    const offsets = new Uint32Array(this.length);
    let offset = 0;
    for (let index = 1; index < this.length; index++) {
      offset = this.text.indexOf(this.separator, offset) + 1;
      offsets[index] = offset;
    }
    return offsets;
  }
}
