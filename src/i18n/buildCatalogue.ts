type SharedSection = 'problems' | 'writes' | 'fields' | 'values';

type UnionToIntersection<Union> = (
  Union extends unknown ? (member: Union) => void : never
) extends (member: infer Intersection) => void
  ? Intersection
  : never;

type MergedSection<Areas, Section extends SharedSection> = UnionToIntersection<
  Extract<Areas[keyof Areas], Record<Section, object>>[Section]
>;

type AreaCatalogues = Record<string, Record<string, unknown>>;

function mergeSection<
  Areas extends AreaCatalogues,
  Section extends SharedSection,
>(areas: Areas, section: Section): MergedSection<Areas, Section> {
  return Object.assign({}, ...Object.values(areas).map(area => area[section]));
}

/**
 * Joins the areas' texts into one catalogue. Four optional sections of each
 * area are also merged at the top level, so that shared code can describe any
 * problem, queued change or record field without knowing its area:
 *
 * - `problems.<code>`
 * - `writes.<write name>`
 * - `fields.<collection>.<field>`
 * - `values.<collection>.<field>.<enum value>`
 */
export function buildCatalogue<Areas extends AreaCatalogues>(areas: Areas) {
  return {
    ...areas,
    problems: mergeSection(areas, 'problems'),
    writes: mergeSection(areas, 'writes'),
    fields: mergeSection(areas, 'fields'),
    values: mergeSection(areas, 'values'),
  };
}
