import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/theme/metrics';

import { NoteEditorSheet, type NoteEditorSheetProps } from './NoteEditorSheet';
import { MAX_NOTE_LENGTH } from './NoteField';

export type EditableNoteProps = Pick<NoteEditorSheetProps, 'note' | 'onSave'>;

/** A record's note, or an invitation to add one. A press opens the editor. */
export function EditableNote({ note, onSave }: EditableNoteProps): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const title = t(note ? 'photos.note.edit' : 'photos.note.add');
  return (
    <>
      <Touchable
        aria-label={note ? `${title}: ${note}` : title}
        flexDirection="row"
        gap="md"
        marginVertical={-space.md}
        paddingVertical="md"
        onPress={() => setIsEditing(true)}
      >
        <Text flex={1} color={note ? 'text' : 'textSecondary'}>
          {note || title}
        </Text>
        <Icon icon={NotebookPen} color={note ? 'textSecondary' : 'primary'} size={18} />
      </Touchable>
      <NoteEditorSheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title={title}
        note={note}
        maxLength={MAX_NOTE_LENGTH}
        onSave={onSave}
      />
    </>
  );
}
