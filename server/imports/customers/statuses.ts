import {foldWords} from '../../../domain/core/text';
import {
  SERVICE_STATUSES,
  type ServiceStatus,
} from '../../../domain/services/records';

const STATUS_PATTERNS: Record<ServiceStatus, RegExp> = {
  pending:
    /^(pending|new|pendiente|pendente|por instalar|a instalar|aguardando( instalacao)?)$/,
  active:
    /^(active|enabled|ac?tiv[oa]|ac?tivad[oa]|habilitad[oa]|liberad[oa]|vigente|al dia|em dia|yes|si|sim|s|y|true|verdade(i)?ro|1)$/,
  suspended:
    /^(suspended|blocked|paused|suspendid[oa]|suspens[oa]|bloquead[oa]|cortad[oa])$/,
  cancelled:
    /^(cancell?ed|terminated|inactive|disabled|cancelad[oa]|(dad[oa] )?(de )?baja|retirad[oa]|inac?tiv[oa]|desac?tivad[oa]|encerrad[oa]|no|nao|n|false|falso|0)$/,
};

/** Reads a status in English, Spanish or Portuguese. */
export function parseStatus(text: string): ServiceStatus | undefined {
  const words = foldWords(text);
  return SERVICE_STATUSES.find(status => STATUS_PATTERNS[status].test(words));
}
