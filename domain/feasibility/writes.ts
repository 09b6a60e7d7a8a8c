import {assignFeasibility} from './assignFeasibility';
import {changeFeasibilityState} from './changeFeasibilityState';
import {convertFeasibility} from './convertFeasibility';
import {createFeasibility} from './createFeasibility';
import {updateFeasibility} from './updateFeasibility';

export const feasibilityWrites = [
  createFeasibility,
  updateFeasibility,
  assignFeasibility,
  changeFeasibilityState,
  convertFeasibility,
] as const;
