import { useState } from 'react';

import { BindRuneDetail } from './BindRuneDetail.js';
import { BindRuneEditView } from './BindRuneEditView.js';
import { QueryFallback } from '../../../components/QueryFallback.js';
import { Screen } from '../../../components/Screen.js';
import { getBindRune } from '../../../utils/database/bindRuneRepository.js';
import { useUserQuery } from '../../../utils/hooks/useQuery.js';

export function BindRuneScreen({ route }) {
  const query = useUserQuery(getBindRune, route.params.bindRuneId);
  const [isEditing, setIsEditing] = useState(false);

  if (!query.data) {
    return (
      <Screen>
        <QueryFallback query={query} subject="This bind rune" />
      </Screen>
    );
  }
  return isEditing ? (
    <BindRuneEditView bindRune={query.data} onClose={() => setIsEditing(false)} />
  ) : (
    <BindRuneDetail bindRune={query.data} onEdit={() => setIsEditing(true)} />
  );
}
