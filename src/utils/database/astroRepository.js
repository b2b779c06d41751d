import { ASTRO_CACHE_LIFETIME_DAYS } from '../../constants/calendar.js';
import { estimateAstroDates } from '../calendar/estimateAstroDates.js';
import { MS_PER_DAY } from '../calendar/localDate.js';

function listCachedRows(userDatabase, years) {
  return userDatabase.getAllAsync(
    'SELECT year, kind, instant, computed_at AS computedAt FROM astro_date WHERE year IN (SELECT value FROM json_each(?))',
    [JSON.stringify(years)],
  );
}

// userDatabase.write would make every subscriber reload, although no user data has changed.
function cacheYear(userDatabase, year, astroDates, currentTime) {
  return userDatabase.runExclusively((connection) =>
    connection.withTransactionAsync(async () => {
      await connection.runAsync('DELETE FROM astro_date WHERE year = ?', [year]);
      await connection.runAsync(
        `INSERT INTO astro_date (year, kind, instant, computed_at)
         SELECT ?, value ->> 'kind', value ->> 'instant', ? FROM json_each(?)`,
        [year, currentTime.toISOString(), JSON.stringify(astroDates)],
      );
    }),
  );
}

function convertAstroDates(astroDates, isApproximate = false) {
  return astroDates.map(({ kind, instant }) => ({
    kind,
    time: new Date(instant).getTime(),
    isApproximate,
  }));
}

async function loadYear({ userDatabase, services }, year, cachedRows) {
  const currentTime = services.clock.getCurrentTime();
  const isCached = cachedRows.length > 0;
  if (
    isCached &&
    currentTime - Date.parse(cachedRows[0].computedAt) <= ASTRO_CACHE_LIFETIME_DAYS * MS_PER_DAY
  ) {
    return convertAstroDates(cachedRows);
  }
  let astroDates;
  try {
    astroDates = services.astro.computeAstroDates(year);
  } catch (error) {
    console.warn(`computeAstroDates failed for year ${year}`, error);
    return isCached
      ? convertAstroDates(cachedRows)
      : convertAstroDates(estimateAstroDates(year), true);
  }
  await cacheYear(userDatabase, year, astroDates, currentTime).catch((error) =>
    console.warn(`astro_date could not be written for year ${year}`, error),
  );
  return convertAstroDates(astroDates);
}

/** Resolves to [{ kind, time, isApproximate }] in time order. Years that are missing or expired are computed and cached. */
export async function loadAstroDates(runtime, years) {
  const cachedRows = await listCachedRows(runtime.userDatabase, years);
  const datesByYear = await Promise.all(
    years.map((year) =>
      loadYear(
        runtime,
        year,
        cachedRows.filter((row) => row.year === year),
      ),
    ),
  );
  return datesByYear.flat().sort((first, second) => first.time - second.time);
}
