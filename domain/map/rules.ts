import type {Draft, DraftSet} from '../core/defineWrite';
import {hasPermission, type Actor} from '../core/permissions';
import {accept, refuse, type Result} from '../core/result';
import type {MapFeatureKind} from './records';

const DERIVED_LABEL_LENGTH = 40;

export function canEditFeature(actor: Actor, kind: MapFeatureKind): boolean {
  return hasPermission(actor, kind === 'marker' ? 'map.view' : 'map.edit');
}

function deriveLabel(note: string): string {
  const characters = Array.from(note.replace(/\s+/g, ' '));
  const prefix = characters.slice(0, DERIVED_LABEL_LENGTH).join('');
  return characters.length > DERIVED_LABEL_LENGTH
    ? `${prefix.trim()}…`
    : prefix;
}

/** Checks the fields that depend on `kind`. A marker without a label is named after its note. */
export function planFeature(feature: Draft<'map-features'>): Result<DraftSet> {
  const {kind, note, ports, oltId} = feature;
  const label = feature.label || (kind === 'marker' ? deriveLabel(note) : '');
  if (label === '') {
    return refuse('required', {field: kind === 'marker' ? 'note' : 'label'});
  }
  if (kind === 'cto' && ports === null) {
    return refuse('required', {field: 'ports'});
  }
  if (kind !== 'cto' && (ports !== null || oltId !== null)) {
    return refuse('box_field_only', {
      field: ports === null ? 'oltId' : 'ports',
    });
  }
  return accept({'map-features': [{...feature, label}]});
}
