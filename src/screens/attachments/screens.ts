import type {AreaScreens} from '../../navigation/AreaScreens';

export type AttachmentsParams = Record<never, never>;

export const attachmentsScreens: AreaScreens<AttachmentsParams> = {
  routes: {},
};
