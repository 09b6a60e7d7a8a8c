import type {ScreenProps} from '../../navigation/routeParams';
import {FeasibilityList} from './components/FeasibilityList';

export function FeasibilitiesScreen({route}: ScreenProps<'Feasibilities'>) {
  return <FeasibilityList params={route.params} />;
}
