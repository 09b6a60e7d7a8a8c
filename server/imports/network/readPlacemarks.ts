import {refuse, type Result} from '../../../domain/core/result';
import {foldText} from '../../../domain/core/text';
import type {MapImportInput} from '../../../domain/imports/endpoints';
import {runWorker, type Placemark} from '../runWorker';
import {listMappingKeys} from './folderTargets';

/** Reads a KML or KMZ file, and refuses a `mapping` that names a folder not in it. */
export async function readPlacemarks(
  content: Buffer,
  mapping: MapImportInput['mapping'],
): Promise<Result<Placemark[]>> {
  const placemarks = await runWorker('readKml', content);
  if (!placemarks.ok) {
    return placemarks;
  }
  if (placemarks.value.length === 0) {
    return refuse('no_rows');
  }
  const folders = new Set(placemarks.value.map(({folderNames}) => folderNames));
  const knownKeys = new Set([...folders].flatMap(listMappingKeys));
  const name = Object.keys(mapping).find(key => !knownKeys.has(foldText(key)));
  return name === undefined
    ? placemarks
    : refuse('not_in_file', {field: 'mapping', params: {name}});
}
