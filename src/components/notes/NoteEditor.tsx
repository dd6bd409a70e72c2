import { type ReactNode, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Button, TextButton } from '@/components/ui/Button';
import { KeyboardAvoidingArea } from '@/components/ui/KeyboardAvoidingArea';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Toast } from '@/components/ui/Toast';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConstitution } from '@/hooks/useConstitution';
import { type NoteEditorNotice, useNoteEditor } from '@/hooks/useNoteEditor';
import { useNoteEditorExit } from '@/hooks/useNoteEditorExit';
import { useAnnouncement } from '@/hooks/useScreenReader';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';
import { describeNoteSection } from '@/services/format/describeNoteSection';
import { spacing, spreadRowStyle } from '@/services/theme/metrics';
import { getReaderFontStyle } from '@/services/theme/typography';
import { countCharacters, MAX_NOTE_LENGTH } from '@/store/noteLength';
import type { NoteEditorData } from '@/types/userDataStore';

import { NoteEditorToolbar } from './NoteEditorToolbar';
import { NoteSectionCard } from './NoteSectionCard';

const NOTICE_MESSAGES: Record<NoteEditorNotice, string> = {
  draftRestored: 'Your unsaved draft was restored.',
  unreadable: 'An earlier note for this section couldn’t be read.',
  merged: 'This section already had a note. It’s now above your new text. Check it, then save.',
};

interface NoteEditorProps {
  sectionId: string;
  initialData: NoteEditorData;
}

export function NoteEditor({ sectionId, initialData }: NoteEditorProps): ReactNode {
  const { goBack } = useAppNavigation();
  const { isNarrow, isShort } = useWindowSizeClass();
  const { citation } = describeNoteSection(useConstitution(), sectionId);
  const editor = useNoteEditor(sectionId, initialData);
  const { requestSave, requestDelete } = useNoteEditorExit(editor);
  // Only the first caret position is set; afterwards the field controls its own selection.
  const [selection, setSelection] = useState<{ start: number } | undefined>({
    start: editor.body.length,
  });
  const characterCount = countCharacters(editor.body);
  const noticeMessage = editor.notice && NOTICE_MESSAGES[editor.notice];
  useAnnouncement(noticeMessage);

  return (
    // An iOS modal is a sheet that already starts below the status bar.
    <Screen hasTopInset={Platform.OS !== 'ios'}>
      <KeyboardAvoidingArea>
        <View style={styles.header}>
          <TextButton label="Cancel" onPress={goBack} />
          {!isNarrow && (
            <AppText role="heading" variant="rowTitle">
              {isShort ? `Note · ${citation}` : 'Note'}
            </AppText>
          )}
          <Button
            label="Save"
            isDisabled={characterCount > MAX_NOTE_LENGTH}
            onPress={requestSave}
          />
        </View>
        <View style={styles.body}>
          <ScrollView
            tabIndex={0}
            style={styles.context}
            contentContainerStyle={styles.contextContent}
          >
            {noticeMessage !== null && <Notice message={noticeMessage} />}
            {!isShort && <NoteSectionCard sectionId={sectionId} />}
          </ScrollView>
          <AppTextInput
            multiline
            autoFocus
            aria-label="Note"
            placeholder="Write your note"
            value={editor.body}
            selection={selection}
            onFocus={() => setSelection(undefined)}
            onChangeText={editor.changeBody}
            style={styles.input}
          />
          <Toast bottomOffset={0} />
        </View>
        <NoteEditorToolbar
          body={editor.body}
          characterCount={characterCount}
          onDelete={editor.hasSavedNote ? requestDelete : undefined}
        />
      </KeyboardAvoidingArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    ...spreadRowStyle,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  body: { flex: 1 },
  // With the keyboard open on a small screen, the field keeps most of the height.
  context: { flexGrow: 0, maxHeight: '40%', marginBottom: spacing.sm },
  contextContent: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  input: {
    ...getReaderFontStyle({ font: 'sans', textSize: 'm' }),
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
