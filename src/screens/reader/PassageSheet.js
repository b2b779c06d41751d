import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Chip, ChipGroup } from '../../components/Chip.js';
import { Icon } from '../../components/Icon.js';
import { SharePreview } from '../../components/SharePreview.js';
import { Sheet } from '../../components/Sheet.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/theme.js';
import { useCopyText } from '../../utils/hooks/useCopyText.js';
import { useFavourite } from '../../utils/hooks/useFavourite.js';
import { useOpenNoteEditor } from '../../utils/hooks/useOpenNoteEditor.js';

function PassageAction({ icon, label, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} color="accent" />
      <AppText style={styles.actionLabel}>{label}</AppText>
    </Touchable>
  );
}

// Screen readers cannot reach a link inside a button, so the sheet repeats the passage's names.
function NameChips({ segments, onPressName }) {
  const namesByEntryId = new Map(
    segments
      .filter((segment) => segment.entryId)
      .map(({ entryId, text }) => [entryId, text.replace(/’s$/, '')]),
  );
  return (
    <ChipGroup>
      {[...namesByEntryId].map(([entryId, name]) => (
        <Chip key={entryId} label={name} icon="book-outline" onPress={() => onPressName(entryId)} />
      ))}
    </ChipGroup>
  );
}

export function PassageSheet({ passage, onListen, onPressName, onClose }) {
  const openNoteEditor = useOpenNoteEditor();
  const copyText = useCopyText();
  const target = { targetType: 'passage', targetId: passage.id, label: passage.citation };
  const { isFavourite, toggleFavourite } = useFavourite(target);
  const [isSharing, setIsSharing] = useState(false);

  const closeAfter = (action) => () => {
    action();
    onClose();
  };

  if (isSharing) {
    return (
      <Sheet title="Share as image" onClose={onClose}>
        <SharePreview>
          <AppText preset="reading" align={passage.kind === 'prose' ? 'left' : 'center'}>
            {passage.body}
          </AppText>
          <AppText preset="overline" color="accent" align="center">
            {passage.citation}
          </AppText>
        </SharePreview>
      </Sheet>
    );
  }
  return (
    <Sheet title={passage.citation} onClose={onClose}>
      <AppText preset="subtitle" color="textSecondary" numberOfLines={2}>
        {passage.body.replace(/\n/g, ' ')}
      </AppText>
      <View>
        <NameChips segments={passage.segments} onPressName={onPressName} />
        <PassageAction
          icon={isFavourite ? 'star' : 'star-outline'}
          label={isFavourite ? 'Remove star' : 'Star'}
          onPress={closeAfter(toggleFavourite)}
        />
        <PassageAction
          icon="copy-outline"
          label="Copy with citation"
          onPress={closeAfter(() => copyText(`${passage.body}\n— ${passage.citation}`))}
        />
        <PassageAction
          icon="image-outline"
          label="Share as image"
          onPress={() => setIsSharing(true)}
        />
        <PassageAction icon="headset-outline" label="Listen from here" onPress={onListen} />
        <PassageAction
          icon="create-outline"
          label="Write a note"
          onPress={closeAfter(() => openNoteEditor({ ...target, quote: passage.body }))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', gap: SPACING.large, minHeight: 50 },
  actionLabel: { flex: 1, fontSize: 18 },
});
