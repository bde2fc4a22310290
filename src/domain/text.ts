export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
