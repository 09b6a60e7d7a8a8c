import {z} from 'zod';
import {allowWith, defineCollection} from '../core/defineCollection';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  recordShape,
} from '../core/fields';

/** `cto` is a splitter box. */
export const MAP_FEATURE_KINDS = ['pole', 'cto', 'marker'] as const;
export type MapFeatureKind = (typeof MAP_FEATURE_KINDS)[number];

/** The used ports of a box are derived from FTTH data, never stored here. */
export const mapFeatureSchema = z.object({
  ...recordShape,
  kind: z.enum(MAP_FEATURE_KINDS),
  lat: latitudeSchema,
  lng: longitudeSchema,
  label: z.string(),
  note: z.string(),
  ports: z.int().nullable(),
  /** The OLT that feeds a splitter box. */
  oltId: idSchema.nullable(),
  removedAt: instantSchema.nullable(),
});
export type MapFeature = z.output<typeof mapFeatureSchema>;

export const mapFeatureCollection = defineCollection({
  schema: mapFeatureSchema,
  getReadScope: allowWith('map.view'),
  filterFields: ['kind'],
  summaryFields: ['lat', 'lng', 'label', 'ports', 'removedAt'],
  retention: {field: 'removedAt', days: 0},
});
