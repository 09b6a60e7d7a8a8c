/** Distinct values by text key. The empty key holds nothing. */
export class MultiMap<Value> {
  private readonly valuesByKey = new Map<string, Value[]>();

  get(key: string): readonly Value[] {
    return this.valuesByKey.get(key) ?? [];
  }

  add(key: string, value: Value): void {
    const values = this.valuesByKey.get(key);
    if (!values && key) {
      this.valuesByKey.set(key, [value]);
    } else if (values && !values.includes(value)) {
      values.push(value);
    }
  }

  remove(key: string, value: Value): void {
    const values = this.valuesByKey.get(key);
    if (values?.includes(value)) {
      values.splice(values.indexOf(value), 1);
    }
  }
}
