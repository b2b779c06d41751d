export function formatNumber(value) {
  return value.toLocaleString('en-GB');
}

/** formatCount(1200, 'entry', 'entries') is "1,200 entries". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
