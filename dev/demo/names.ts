/** Invented names for generated customers and addresses. */

export const FIRST_NAMES =
  'Alice Amara André Beatriz Carlos Chloé Diego Emma Fatima Felipe Grace Hana Hugo Inês Ivan Jamal João Julia Kenji Laura Liam Lucía Marcos Mei Nadia Noah Omar Paula Pedro Quinn Rafael Rosa Sofía Tomás Uma Valentina Víctor Wei Yara Zoë'.split(
    ' ',
  );

/** Used once each. They sort early, so that a list does not open on dozens of Alices. */
export const RARE_FIRST_NAMES =
  'Afonso Agnes Ahmed Aiko Aisha Alan Alba Alberto Alex'.split(' ');

export const LAST_NAMES =
  "Almeida Andersen Baker Barros Castillo Chen Costa Dias Dubois Evans Fernández Fischer García Gonçalves Hassan Ibáñez Ito Jensen Khan Kowalski López Martins Mendoza Miller Moreau Müller Nakamura Nguyen O'Brien Oliveira Patel Pereira Ramírez Ribeiro Santos Schmidt Silva Souza Torres Vargas Walker Wilson Yilmaz Young".split(
    ' ',
  );

export const STREET_NAMES =
  'Acacia Birch Bridge Canal Cedar Chapel Church Ferry Garden Harbour Hilltop Lake Maple Market Meadow Mill Orchard Park Quarry River School Spring Station Valley Willow'.split(
    ' ',
  );

export const STREET_TYPES = [
  'Avenue',
  'Close',
  'Lane',
  'Road',
  'Street',
  'Walk',
];

/** The first customers of every generated provider, which tests refer to by name. */
export const NAMED_CUSTOMERS = [
  {
    name: 'Adriana Conceição',
    address: '18 Mill Lane',
    phone: '555-0142',
    status: 'active',
  },
  {
    name: 'Bruno Okafor',
    address: '204 Orchard Road',
    phone: '555-0177',
    status: 'suspended',
  },
  {
    name: 'Gloria Tan',
    address: '9 Station Street',
    phone: '555-0121',
    status: 'active',
  },
  {
    name: 'Daniel Weber',
    address: '92 Hilltop Avenue',
    phone: '555-0163',
    status: 'active',
  },
  {
    name: 'Camila Núñez',
    address: '7 Station Street',
    phone: '555-0109',
    status: 'active',
  },
  {
    name: 'Elena Rossi',
    address: '3 Canal Walk',
    phone: '555-0185',
    status: 'cancelled',
  },
  {
    name: 'Farid Haddad',
    address: '41 Birch Close',
    phone: '555-0136',
    status: 'active',
  },
] as const;
