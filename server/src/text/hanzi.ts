export function isHanziText(text: string): boolean {
  return /^\p{Script=Han}+$/u.test(text);
}

export function hasHanzi(text: string): boolean {
  return /\p{Script=Han}/u.test(text);
}

export function countHanzi(text: string): number {
  return text.match(/\p{Script=Han}/gu)?.length ?? 0;
}
