/**
 * The new value of updated_at, given the placeholder of the current time. It always increases, so an
 * older backup cannot win a merge even if the clock was set back.
 */
export function buildUpdatedAtSql(placeholder) {
  return `max(strftime('%Y-%m-%dT%H:%M:%fZ', updated_at, '+0.001 seconds'), ${placeholder})`;
}
