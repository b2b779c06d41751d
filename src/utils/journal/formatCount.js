export function formatNumber(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** formatCount(1200, 'entry', 'entries') is "1,200 entries". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
