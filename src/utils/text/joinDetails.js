/** Joins the details that are present. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}
