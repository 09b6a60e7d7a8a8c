/** Ticket categories are free text. These are the ones that every company starts with. */
import type {Language} from '../admin/records';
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

const MAX_SUGGESTION_COUNT = 6;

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
  const counts = new Map(
    Object.values(STANDARD_CATEGORIES).map(names => [names[language], 0]),
  );
  for (const {category} of tickets) {
    counts.set(category, (counts.get(category) ?? 0) + 1);
  }
  const categoriesByText = new Map<string, string>();
  const rankedEntries = Array.from(counts).sort(
    ([, leftCount], [, rightCount]) => rightCount - leftCount,
  );
  for (const [category] of rankedEntries) {
    const foldedCategory = foldText(category);
    if (!categoriesByText.has(foldedCategory)) {
      categoriesByText.set(foldedCategory, category);
    }
  }
  return Array.from(categoriesByText.values());
}

export function suggestCategories(
  rankedCategories: readonly string[],
  typedText: string,
): string[] {
  const foldedText = foldText(typedText);
  return rankedCategories
    .filter(
      category =>
        category !== typedText && foldText(category).includes(foldedText),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
