/** A list of strings kept as one text, which is faster to scan than an array. */
export class DelimitedText {
  /** Item `index` starts at `startOffsets[index]`. Filled only as far as it is read. */
  private readonly startOffsets: Uint32Array;
  private lastKnownIndex = 0;

  constructor(
    private readonly text: string,
    private readonly separator: string,
    private readonly length: number,
  ) {
    this.startOffsets = new Uint32Array(length + 1);
  }

  get(index: number): string {
    return this.text.slice(
      this.getStartOffset(index),
      this.getStartOffset(index + 1) - 1,
    );
  }

  listItems(): string[] {
    return this.text.split(this.separator, this.length);
  }

  /** The first index at or after `startIndex` whose item contains `substring`, or -1. */
  findIndex(substring: string, startIndex = 0): number {
    if (startIndex >= this.length) {
      return -1;
    }
    const offset = this.text.indexOf(
      substring,
      this.getStartOffset(startIndex),
    );
    return offset < 0 ? -1 : this.findIndexAtOffset(offset, startIndex);
  }

  private findIndexAtOffset(offset: number, startIndex: number): number {
    while (this.getStartOffset(this.lastKnownIndex) <= offset) {
      this.findNextStartOffset();
    }
    let low = startIndex;
    let high = this.lastKnownIndex;
    while (high - low > 1) {
      const middle = Math.floor((low + high) / 2);
      if (this.getStartOffset(middle) <= offset) {
        low = middle;
      } else {
        high = middle;
      }
    }
    return low;
  }

  private getStartOffset(index: number): number {
    while (this.lastKnownIndex < index) {
      this.findNextStartOffset();
    }
    return this.startOffsets[index] ?? this.text.length + 1;
  }

  private findNextStartOffset(): void {
    const {text, separator, startOffsets} = this;
    const endOffset = text.indexOf(
      separator,
      startOffsets[this.lastKnownIndex],
    );
    this.lastKnownIndex++;
    startOffsets[this.lastKnownIndex] =
      (endOffset < 0 ? text.length : endOffset) + 1;
  }
}
