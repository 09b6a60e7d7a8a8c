/** Decides what the points of each KML folder become. */
import {foldText} from '../../../domain/core/text';
import type {MapImportInput} from '../../../domain/imports/endpoints';
import type {FolderTarget} from '../../../domain/imports/reports';
import type {MapFeatureKind} from '../../../domain/map/records';

/** Markers come first, because a splice closure ("caixa de emenda") is not a splitter box. */
const KIND_PATTERNS: [MapFeatureKind, RegExp][] = [
  [
    'marker',
    /\b(markers?|marcador(es)?|ceos?|emendas?|empalmes?|mufas?|splices?|closures?|odc|passagem|customers?|clientes?)\b/,
  ],
  [
    'cto',
    /\b(ctos?|naps?|odps?|fats?|cx|box(es)?|cajas?|caixas?|splitters?)\b/,
  ],
  ['pole', /\b(poles?|postes?|posteria|posteamento|tiang)\b/],
];

export function toFolderPath(folderNames: string[]): string {
  return folderNames.join(' / ');
}

/** The kind that the name of a folder or a point suggests. */
export function detectKind(name: string): MapFeatureKind | undefined {
  const words = foldText(name).replace(/[^a-z]+/g, ' ');
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** The folded keys under which `mapping` may name a folder, from the innermost outwards. */
export function listMappingKeys(folderNames: string[]): string[] {
  const keys = folderNames.flatMap((name, index) => [
    name,
    toFolderPath(folderNames.slice(0, index + 1)),
  ]);
  return keys.length > 0 ? keys.reverse().map(foldText) : [''];
}

/** The innermost folder that is mapped, or else has a telling name, decides. */
export function findFolderTarget(
  folderNames: string[],
  mapping: MapImportInput['mapping'],
): FolderTarget {
  const targetsByKey = new Map(
    Object.entries(mapping).map(([key, target]) => [foldText(key), target]),
  );
  const candidates = [
    ...listMappingKeys(folderNames).map(key => targetsByKey.get(key)),
    ...folderNames.map(detectKind).reverse(),
  ];
  return candidates.find(Boolean) ?? 'auto';
}
