import { AppText } from '../../../components/AppText.js';
import { ProvenanceLabel } from '../../../components/ProvenanceLabel.js';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { Sheet } from '../../../components/Sheet.js';
import { getPage } from '../../../utils/database/assetRepository.js';
import { useContentQuery } from '../../../utils/hooks/useQuery.js';
import { MonthLore } from '../MonthLore.js';
import { StackedCard } from '../StackedCard.js';

export function TraditionalMonthsSheet({ calendarSystem, months, onClose }) {
  const query = useContentQuery(getPage, 'calendars');
  const system = query.data?.systems[calendarSystem];
  return (
    <Sheet title={system?.title ?? 'Months'} onClose={onClose}>
      {system ? (
        <>
          {months.map((month) => (
            <StackedCard key={month.startDate}>
              <MonthLore page={query.data} month={month} />
            </StackedCard>
          ))}
          <SectionHeading trailing={<ProvenanceLabel provenance={system.provenance} />}>
            How the dates are found
          </SectionHeading>
          {system.method.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
          <AppText preset="caption" color="textSecondary">
            {`Source: ${system.source}`}
          </AppText>
        </>
      ) : (
        <QueryFallback query={query} subject="This explanation" />
      )}
    </Sheet>
  );
}
