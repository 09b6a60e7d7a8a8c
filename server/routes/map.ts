import {z} from 'zod';
import {getBoxPorts} from '../../domain/map/endpoints';
import {groupUsedPorts, loadBoxPorts} from '../../domain/map/ports';
import {matchAny} from '../database/conditions';
import {defineDecorator, type AreaModule} from './areaModule';
import {implementEndpoint} from './implementEndpoint';

const usedPortsDecorator = defineDecorator(
  'map-features',
  {usedPorts: z.array(z.int()).nullable()},
  async (features, {context}) => {
    const boxIds = features
      .filter(({kind}) => kind === 'cto')
      .map(({id}) => id);
    const portsByBox = groupUsedPorts(
      await context.records.select('ftth', {
        where: [matchAny('ctoId', boxIds)],
      }),
    );
    return features.map(feature => ({
      ...feature,
      usedPorts:
        feature.kind === 'cto' ? portsByBox.get(feature.id) ?? [] : null,
    }));
  },
);

export const mapModule: AreaModule = {
  handlers: [
    implementEndpoint(getBoxPorts, ({context, actor, input}) =>
      loadBoxPorts(context.records, actor, input.id),
    ),
  ],
  decorators: [usedPortsDecorator],
};
