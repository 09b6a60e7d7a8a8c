import {createService} from './createService';
import {updateService} from './updateService';

export const serviceWrites = [createService, updateService] as const;
