/** Ticket categories are free text. These are the ones that every company starts with. */
import type {Language} from '../admin/records';
import {rankByUse} from '../core/suggestions';
import {foldText} from '../core/text';

export const STANDARD_CATEGORIES = {
  noSignal: {en: 'No signal', es: 'Sin señal', 'pt-BR': 'Sem sinal'},
  slowConnection: {
    en: 'Slow connection',
    es: 'Conexión lenta',
    'pt-BR': 'Conexão lenta',
  },
  installation: {en: 'Installation', es: 'Instalación', 'pt-BR': 'Instalação'},
  equipmentPickup: {
    en: 'Equipment pickup',
    es: 'Retiro de equipo',
    'pt-BR': 'Retirada de equipamento',
  },
  wifiProblem: {
    en: 'Wi-Fi problem',
    es: 'Problema de Wi-Fi',
    'pt-BR': 'Problema no Wi-Fi',
  },
  relocation: {
    en: 'Relocation',
    es: 'Traslado',
    'pt-BR': 'Mudança de endereço',
  },
} satisfies Record<string, Record<Language, string>>;

export type StandardCategory = keyof typeof STANDARD_CATEGORIES;

const standardCategoriesByText = new Map(
  Object.entries(STANDARD_CATEGORIES).flatMap(([key, names]) =>
    Object.values(names).map(
      name => [foldText(name), key as StandardCategory] as const,
    ),
  ),
);

/** The standard category that `category` names in any language. */
export function findStandardCategory(
  category: string,
): StandardCategory | undefined {
  return standardCategoriesByText.get(foldText(category));
}

/** The distinct categories of `tickets`, most used first, then the unused standard ones. */
export function rankCategories(
  tickets: readonly {category: string}[],
  language: Language,
): string[] {
  return rankByUse(
    tickets.map(ticket => ticket.category),
    Object.values(STANDARD_CATEGORIES).map(names => names[language]),
  );
}
