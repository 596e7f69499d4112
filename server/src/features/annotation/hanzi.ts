export function isHanziText(text: string): boolean {
  return /^\p{Script=Han}+$/u.test(text);
}
