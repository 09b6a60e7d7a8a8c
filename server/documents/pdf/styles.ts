import type {FONTS} from './fonts';

export const COLORS = {
  brand: '#2563EB',
  text: '#0F172A',
  muted: '#475569',
  rule: '#E2E8F0',
  inset: '#F1F5F9',
  tint: '#EFF6FF',
};

export const TONES = {
  green: {background: '#D1FAE5', text: '#047857'},
  amber: {background: '#FEF3C7', text: '#92400E'},
  red: {background: '#FEE2E2', text: '#B91C1C'},
  slate: {background: '#E2E8F0', text: '#334155'},
};

export type Tone = keyof typeof TONES;

interface TextStyle {
  font: keyof typeof FONTS;
  size: number;
  color: string;
}

export const TEXT_STYLES = {
  title: {font: 'bold', size: 22, color: COLORS.brand},
  figure: {font: 'bold', size: 20, color: COLORS.text},
  heading: {font: 'bold', size: 13, color: COLORS.text},
  strong: {font: 'bold', size: 10.5, color: COLORS.text},
  body: {font: 'regular', size: 10.5, color: COLORS.text},
  muted: {font: 'regular', size: 10.5, color: COLORS.muted},
  label: {font: 'bold', size: 8.5, color: COLORS.muted},
  footer: {font: 'regular', size: 8.5, color: COLORS.muted},
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;
