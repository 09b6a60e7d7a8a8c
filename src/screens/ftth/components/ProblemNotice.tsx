import {useTranslation} from 'react-i18next';
import type {Failure} from '../../../api/failures';
import {Notice} from '../../../components';
import {describeProblem} from '../../../i18n/describe';

/** OLT failures say what to check, so they stay on screen instead of in a toast. */
export function ProblemNotice({problem}: {problem?: Failure | null}) {
  const {t} = useTranslation();
  return problem ? (
    <Notice tone="red" message={describeProblem(t, problem)} />
  ) : null;
}
