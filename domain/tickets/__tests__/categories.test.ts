import {listSuggestions} from '../../core/suggestions';
import {findStandardCategory, rankCategories} from '../categories';

function toTickets(categories: string[]) {
  return categories.map(category => ({category}));
}

test('ranks the most used category first', () => {
  const tickets = toTickets(['Cable cut', 'Installation', 'Cable cut']);
  expect(rankCategories(tickets, 'en').slice(0, 3)).toEqual([
    'Cable cut',
    'Installation',
    'No signal',
  ]);
});

test('keeps the most used spelling of a category', () => {
  const tickets = toTickets(['sin senal', 'Sin señal', 'Sin señal']);
  expect(rankCategories(tickets, 'es')).not.toContain('sin senal');
});

test('suggests regardless of case and accents', () => {
  expect(listSuggestions(rankCategories([], 'pt-BR'), 'INSTALAC')).toEqual([
    'Instalação',
  ]);
});

test('recognizes a standard category in any language', () => {
  expect(findStandardCategory('conexion lenta')).toBe('slowConnection');
});
