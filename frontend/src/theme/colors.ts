import type { Occupancy } from '@nightlife/contract/enums';

export const colors = {
  black: '#000000',
  page: '#0A0A0F',
  card: '#0E0E1A',
  panel: '#151520',
  raised: '#1A1A28',
  input: '#0D0D14',
  chip: '#181825',
  chipBorder: '#2A2A38',
  border: '#252530',
  quiet: 'rgba(255,255,255,0.06)',
  hairline: 'rgba(255,255,255,0.08)',
  bar: 'rgba(8,8,18,0.85)',
  scrim: 'rgba(0,0,0,0.6)',
  backdrop: 'rgba(0,0,0,0.85)',

  text: '#FFFFFF',
  textSoft: '#B0B0B0',
  /** The darkest grey that keeps a contrast of 4.5 on every surface. */
  textMuted: '#9494A6',
  onAccent: '#0A0A0F',

  pink: '#FF3366',
  coral: '#FF6B35',
  orange: '#FF9933',
  purple: '#B57BFF',
  blue: '#3399FF',
  slate: '#3A3F4E',
  green: '#00E676',
  gold: '#FFD700',
  goldMuted: '#D4AF37',
  cyan: '#00D4FF',
  error: '#FF5252',
  staff: '#7C9BFF',
} as const;

export const brandGradient = [colors.pink, colors.coral] as const;

/** Colour means heat: `rim` draws shapes, `text` is readable on dark surfaces. */
export const heat: Record<Occupancy, { rim: string; text: string }> = {
  empty: { rim: colors.slate, text: colors.textMuted },
  quiet: { rim: colors.blue, text: colors.blue },
  busy: { rim: colors.orange, text: colors.orange },
  packed: { rim: colors.pink, text: colors.pink },
};

/** A `#RRGGBB` colour at an opacity from 0 to 1. */
export function alpha(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function tint(accent: string): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: alpha(accent, 0.08), borderColor: alpha(accent, 0.3) };
}

export function glow(accent: string, blur = 18, opacity = 0.35): { boxShadow: string } {
  return { boxShadow: `0 4px ${blur}px ${alpha(accent, opacity)}` };
}
