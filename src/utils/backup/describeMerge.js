import { BACKUP_SECTION_NOUNS } from '../../constants/backup.js';
import { formatCount } from '../text/formatCount.js';

const GROUPS = [
  { countName: 'addedCount', label: 'To add' },
  { countName: 'updatedCount', label: 'To update' },
  { countName: 'unchangedCount', label: 'Already here' },
];

/** Turns the result of previewMerge into { facts, hasChanges }. Each fact's value has a line per section. */
export function describeMerge(changes) {
  return {
    facts: GROUPS.map(({ countName, label }) => ({
      label,
      value: changes
        .filter((change) => change[countName] > 0)
        .map((change) =>
          formatCount(change[countName], ...BACKUP_SECTION_NOUNS[change.sectionName]),
        )
        .join('\n'),
    })),
    hasChanges: changes.some((change) => change.addedCount + change.updatedCount > 0),
  };
}
