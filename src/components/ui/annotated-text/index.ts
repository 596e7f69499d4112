export { AnnotatedText, type AnnotatedTextProps } from './annotated-text';
export type { AnnotatedToken } from './text-clusters';
export { textSizeStyles } from './text-sizes';
