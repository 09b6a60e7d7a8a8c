import type {AreaScreens} from '../../navigation/AreaScreens';

export type FtthParams = {
  FtthForm: {serviceId: string};
  Olts: undefined;
  OltForm: {oltId?: string} | undefined;
};

export const ftthScreens: AreaScreens<FtthParams> = {
  routes: {},
};
