import type { ColorName } from '@/constants/colors';

interface ButtonColors {
  background: ColorName | null;
  foreground: ColorName;
}

export const buttonVariants = {
  primary: { background: 'accentFill', foreground: 'onFill' },
  tinted: { background: 'accentTint', foreground: 'accentText' },
  neutral: { background: 'surfaceInset', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  inverse: { background: 'onFill', foreground: 'accentFill' },
  link: { background: null, foreground: 'accentText' },
  plain: { background: null, foreground: 'textMuted' },
} satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof buttonVariants;
