// The preview's URL selects states that are hard to reach by hand: /?scenario=noVoice&now=2027-12-22T09:00

export function getUrlParameter(name) {
  return new URLSearchParams(window.location.search).get(name);
}

export function hasScenario(name) {
  return getUrlParameter('scenario')?.split(',').includes(name) ?? false;
}
