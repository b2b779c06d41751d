export function normalizeSingleLine(text) {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}
