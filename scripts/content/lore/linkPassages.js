import { ContentError } from '../ContentError.js';
import { buildNamePattern, splitAtNames } from './splitAtNames.js';

// A scope is the id of a work, text, numbered chapter or passage.
function isInScope(passageId, scope) {
  return passageId === scope || passageId.startsWith(`${scope}/`);
}

function appliesToPassage({ only, except = [] }, passageId) {
  const containsPassage = (scope) => isInScope(passageId, scope);
  return (only?.some(containsPassage) ?? true) && !except.some(containsPassage);
}

function listLinkRules(entryRecords, passages) {
  return entryRecords.flatMap(({ data, location }) =>
    (data.textLinks ?? []).map((rule) => {
      const scopes = [...(rule.only ?? []), ...(rule.except ?? [])];
      const emptyScope = scopes.find(
        (scope) => !passages.some((passage) => isInScope(passage.id, scope)),
      );
      if (emptyScope) {
        throw new ContentError(location, `textLinks scope "${emptyScope}" contains no passage`);
      }
      return { ...rule, entryId: data.id };
    }),
  );
}

/** Returns a Map from passage id to segments. A name that two entries claim in a passage stays unlinked. */
export function linkPassages(passages, entryRecords) {
  const rules = listLinkRules(entryRecords, passages);
  // An excepted phrase is longer than the name inside it, so it matches first and has no rule.
  const namePattern = buildNamePattern(
    rules.flatMap((rule) => [rule.name, ...(rule.exceptPhrases ?? [])]),
  );

  function findEntryId(name, passageId) {
    const matchingRules = rules.filter(
      (rule) => rule.name === name && appliesToPassage(rule, passageId),
    );
    return matchingRules.length === 1 ? matchingRules[0].entryId : undefined;
  }

  return new Map(
    passages.map(({ id, body }) => [
      id,
      splitAtNames(body, namePattern, (name) => findEntryId(name, id)),
    ]),
  );
}
