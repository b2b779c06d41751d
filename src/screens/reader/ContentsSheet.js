import { useNavigation } from '@react-navigation/native';

import { ChapterCard } from '../../components/ChapterCard.js';
import { Chip, ChipGroup } from '../../components/Chip.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { SectionHeading } from '../../components/SectionHeading.js';
import { Sheet } from '../../components/Sheet.js';
import { ROUTES } from '../../constants/routes.js';
import { getWorkWithProgress } from '../../utils/database/readingQueries.js';
import { listStanzas } from '../../utils/database/textRepository.js';
import { useContentQuery, useInitialQuery } from '../../utils/hooks/useQuery.js';

const STANZA_CHIP_STYLE = { width: 63, paddingVertical: 5 };

export function ContentsSheet({ chapter, onClose }) {
  const navigation = useNavigation();
  const workQuery = useInitialQuery(getWorkWithProgress, chapter.workId);
  const { data: stanzas = [] } = useContentQuery(listStanzas, chapter.workId);

  function openReader(params) {
    onClose();
    navigation.replace(ROUTES.reader, params);
  }

  return (
    <Sheet title="Contents" onClose={onClose}>
      {!workQuery.data && <QueryFallback query={workQuery} subject="The contents" />}
      {workQuery.data?.chapters.map((item, index) => (
        <ChapterCard
          key={item.id}
          chapter={item}
          number={index + 1}
          isCurrent={item.id === chapter.id}
          onPress={() => openReader({ chapterId: item.id })}
        />
      ))}
      {stanzas.length > 0 && <SectionHeading>Go to a stanza</SectionHeading>}
      <ChipGroup>
        {stanzas.map(({ id, number }) => (
          <Chip
            key={id}
            label={String(number)}
            accessibilityLabel={`Go to stanza ${number}`}
            style={STANZA_CHIP_STYLE}
            onPress={() => openReader({ passageId: id })}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
