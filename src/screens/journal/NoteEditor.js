import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { createStore } from 'zustand';

import { DeleteNoteButton } from './DeleteNoteButton.js';
import { LimitNotice } from './LimitNotice.js';
import { NoteDayLine } from './NoteDayLine.js';
import { NoteTextField } from './NoteTextField.js';
import { OriginLink } from './OriginLink.js';
import { SaveFailureBanner, SaveStatus } from './SaveStatus.js';
import { TagField } from './TagField.js';
import { UnsavedChangesGuard } from './UnsavedChangesGuard.js';
import { useNoteSession } from './useNoteSession.js';
import { AppText } from '../../components/AppText.js';
import { InterlaceDivider } from '../../components/artwork/InterlaceDivider.js';
import { Screen, ScreenScrollView } from '../../components/Screen.js';
import { SPACING } from '../../constants/theme.js';
import { FONTS } from '../../constants/typography.js';
import { useReadingStyle } from '../../utils/hooks/useReadingStyle.js';
import { formatNoteDate, getNoteDay } from '../../utils/journal/describeNote.js';
import { collectTags, noteFormSchema } from '../../utils/journal/tags.js';

export function NoteEditor({ note, knownTags }) {
  const session = useNoteSession(note);
  const [lastEditStore] = useState(() =>
    createStore(() => ({ name: 'body', length: note.body.length, omittedCount: 0 })),
  );
  const readingStyle = useReadingStyle();
  const { control, setFocus, subscribe } = useForm({
    defaultValues: { title: note.title, body: note.body, tags: note.tags, tagInput: '' },
    resolver: yupResolver(noteFormSchema),
    mode: 'onChange',
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          session.schedule({
            title: values.title,
            body: values.body,
            tags: collectTags(values, knownTags),
          }),
      }),
    [knownTags, session, subscribe],
  );

  return (
    <Screen
      title={<SaveStatus session={session} />}
      actions={<DeleteNoteButton session={session} />}
    >
      <SaveFailureBanner session={session} />
      <LimitNotice lastEditStore={lastEditStore} />
      <ScreenScrollView hasInputs keyboardDismissMode="interactive" contentStyle={styles.content}>
        <AppText preset="overline" color="accent">
          {formatNoteDate(note)}
        </AppText>
        <NoteTextField
          control={control}
          name="title"
          placeholder="Title"
          autoFocus={note.isNew && !note.origin}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('body')}
          onBlur={session.flush}
          onEdit={lastEditStore.setState}
          style={styles.title}
        />
        <NoteDayLine day={getNoteDay(note)} preset="caption" />
        {note.origin && <OriginLink origin={note.origin} />}
        <TagField control={control} knownTags={knownTags} onBlur={session.flush} />
        <InterlaceDivider />
        <NoteTextField
          control={control}
          name="body"
          placeholder="What is on your mind?"
          autoFocus={note.isNew && Boolean(note.origin)}
          onBlur={session.flush}
          onEdit={lastEditStore.setState}
          style={[styles.body, readingStyle]}
        />
      </ScreenScrollView>
      <UnsavedChangesGuard session={session} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.tiny },
  title: { minHeight: 44, fontFamily: FONTS.serifBold, fontSize: 28, lineHeight: 36 },
  body: { flexGrow: 1, minHeight: 180, marginTop: SPACING.tiny, fontFamily: FONTS.serif },
});
