import { useState } from 'react';

import { BindRuneGallery } from './BindRuneGallery.js';
import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { listBindRunes } from '../../../utils/database/bindRuneRepository.js';
import { useUserQuery } from '../../../utils/hooks/useQuery.js';

const INITIAL_TILE_COUNT = 4;
const FURTHER_TILE_COUNT = 20;

export function SavedBindRunes({ onOpen }) {
  const query = useUserQuery(listBindRunes);
  const [tileCount, setTileCount] = useState(INITIAL_TILE_COUNT);
  const bindRunes = query.data;
  if (!bindRunes) {
    return <QueryFallback query={query} subject="Your bind runes" />;
  }
  return (
    <>
      <SectionHeading>Your bind runes</SectionHeading>
      {bindRunes.length === 0 ? (
        <AppText color="textSecondary">
          None saved yet. Make one above, or start from a formula below.
        </AppText>
      ) : (
        <BindRuneGallery
          bindRunes={bindRunes.slice(0, tileCount)}
          onOpen={({ id }) => onOpen(id)}
        />
      )}
      {bindRunes.length > tileCount && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setTileCount(tileCount + FURTHER_TILE_COUNT)}
        />
      )}
    </>
  );
}
