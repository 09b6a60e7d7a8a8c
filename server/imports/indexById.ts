export function indexById<Item extends {id: string}>(items: Item[]) {
  return new Map(items.map(item => [item.id, item]));
}
