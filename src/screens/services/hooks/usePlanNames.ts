import {rankByUse} from '../../../../domain/core/suggestions';
import {useRecordQuery} from '../../../store/hooks';

/** The plans of the company's services, most used first. */
export function usePlanNames(): string[] {
  const {data: planNames = []} = useRecordQuery(async reader => {
    const services = await reader.listSummaries('services');
    return rankByUse(services.map(service => service.plan));
  }, []);
  return planNames;
}
