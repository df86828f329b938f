import type { Theme } from '@/theme';

export type Tone = 'neutral' | 'card' | 'accent' | 'warning' | 'danger';

interface ToneColors {
  background: string;
  content: string;
}

export function getToneColors({ colors, accent, palette }: Theme, tone: Tone): ToneColors {
  switch (tone) {
    case 'neutral':
      return { background: colors.controlBackground, content: colors.textSecondary };
    case 'card':
      return { background: colors.card, content: colors.textSecondary };
    case 'accent':
      return { background: accent.tint, content: accent.onTint };
    case 'warning':
      return { background: palette.amber.tint, content: palette.amber.onTint };
    case 'danger':
      return { background: colors.dangerTint, content: colors.danger };
  }
}
