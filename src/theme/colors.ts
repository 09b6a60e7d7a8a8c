export type Tone = 'blue' | 'green' | 'amber' | 'red' | 'slate' | 'violet';

export interface ToneColors {
  /** Fill of a pill or notice. */
  background: string;
  /** Text on `background`. */
  text: string;
  /** Text and icons on a page, card or inset. */
  foreground: string;
  /** Fill under white text. */
  solid: string;
  /** Chart marks and dots. Too light to carry text. */
  accent: string;
}

export const lightColors = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F8FAFC',
  /** Fill of action tiles and selected rows. */
  tint: '#EFF6FF',
  /** Fill of segment and progress tracks. */
  track: '#E9EEF5',
  switchTrack: '#93C5FD',
  /** Fill of rows drawn on a gradient panel. */
  panelInset: 'rgba(255, 255, 255, 0.85)',
  border: '#E2E8F0',
  rule: '#E2E8F0',
  inputBorder: '#CBD5E1',
  text: '#0F172A',
  label: '#475569',
  muted: '#64748B',
  link: '#2563EB',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  header: '#2563EB',
  headerSubtitle: '#EFF6FF',
  headerControl: 'rgba(255, 255, 255, 0.2)',
  headerInset: 'rgba(15, 23, 42, 0.18)',
  headerBorder: 'rgba(255, 255, 255, 0.3)',
  /** Text on a white control in the header or tab bar. */
  headerSelected: '#1D4ED8',
  backdrop: 'rgba(2, 6, 23, 0.6)',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  page: '#0F172A',
  card: '#1E293B',
  inset: '#334155',
  tint: '#334155',
  track: '#334155',
  panelInset: 'rgba(15, 23, 42, 0.6)',
  border: '#334155',
  rule: '#475569',
  inputBorder: '#64748B',
  text: '#F1F5F9',
  label: '#CBD5E1',
  muted: '#AAB7C9',
  link: '#93C5FD',
  header: '#1E293B',
  headerSubtitle: '#CBD5E1',
  headerInset: 'rgba(2, 6, 23, 0.35)',
};

function defineTone(
  background: string,
  text: string,
  foreground: string,
  solid: string,
  accent: string,
): ToneColors {
  return {background, text, foreground, solid, accent};
}

export const lightTones: Record<Tone, ToneColors> = {
  blue: defineTone('#DBEAFE', '#1D4ED8', '#2563EB', '#2563EB', '#3B82F6'),
  green: defineTone('#D1FAE5', '#047857', '#047857', '#047857', '#10B981'),
  amber: defineTone('#FEF3C7', '#92400E', '#B45309', '#B45309', '#F59E0B'),
  red: defineTone('#FEE2E2', '#B91C1C', '#B91C1C', '#B91C1C', '#EF4444'),
  slate: defineTone('#F1F5F9', '#334155', '#475569', '#475569', '#64748B'),
  violet: defineTone('#EDE9FE', '#6D28D9', '#6D28D9', '#6D28D9', '#8B5CF6'),
};

export const darkTones: Record<Tone, ToneColors> = {
  blue: defineTone('#1E3A8A', '#DBEAFE', '#93C5FD', '#2563EB', '#3B82F6'),
  green: defineTone('#064E3B', '#D1FAE5', '#6EE7B7', '#047857', '#10B981'),
  amber: defineTone('#5C3310', '#FEF3C7', '#FCD34D', '#B45309', '#F59E0B'),
  red: defineTone('#7F1D1D', '#FEE2E2', '#FCA5A5', '#B91C1C', '#EF4444'),
  slate: defineTone('#475569', '#F1F5F9', '#CBD5E1', '#475569', '#64748B'),
  violet: defineTone('#4C1D95', '#EDE9FE', '#C4B5FD', '#6D28D9', '#8B5CF6'),
};

export type PanelTone = 'blue' | 'violet' | 'amber';

export type Gradients = Record<PanelTone | 'signIn', readonly string[]>;

export const lightGradients: Gradients = {
  signIn: ['#5F72E4', '#764BA2', '#AE68CB'],
  blue: ['#EFF6FF', '#BFDBFE'],
  violet: ['#F3E8FF', '#DDD6FE'],
  amber: ['#FFFBEB', '#FFE0B2'],
};

export const darkGradients: Gradients = {
  signIn: lightGradients.signIn,
  blue: ['#1E3A8A', '#111827'],
  violet: ['#312E81', '#1E1B4B'],
  amber: ['#3A2A16', '#1C1407'],
};
