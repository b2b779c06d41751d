export function DamagedDatabaseFrame({ children }) {
  return children;
}
