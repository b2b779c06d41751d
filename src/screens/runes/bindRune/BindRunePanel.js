export function BindRunePanel() {
  return null;
}
