import type { UseQueryResult } from '@tanstack/react-query';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTHS } from '@/api/generated/limits';
import { SectionFallback } from '@/components/common/SectionFallback';
import { NoteEditorSheet } from '@/components/notes/NoteEditorSheet';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';
import type { Patient } from '@/hooks/usePatients';
import { enqueueUpdate } from '@/sync/mutationQueue';

const COLLAPSED_LINE_COUNT = 8;
const LONG_NOTES_LENGTH = 600;

/** Long notes start collapsed, so that the sections below them stay within reach. */
function NotesCard({ notes }: { notes: string }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || notes.length < LONG_NOTES_LENGTH) {
    return (
      <Card>
        <Text selectable>{notes}</Text>
      </Card>
    );
  }
  return (
    <Card paddingBottom="xs">
      <Text numberOfLines={COLLAPSED_LINE_COUNT}>{notes}</Text>
      <Button
        isCompact
        variant="text"
        label={t('patients.card.showAllNotes')}
        onPress={() => setIsExpanded(true)}
      />
    </Card>
  );
}

export interface ClinicalNotesSectionProps {
  patient: Patient;
  /** The query that loads the notes which the offline index omitted. */
  query: UseQueryResult;
}

export function ClinicalNotesSection({ patient, query }: ClinicalNotesSectionProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useMe();
  const [isEditing, setIsEditing] = useState(false);
  const title = t('patients.fields.clinical_notes');
  const notes = patient.clinical_notes;
  const editAction = { disabled: isReadOnly, onPress: () => setIsEditing(true) };

  if (patient.areNotesOmitted) {
    return (
      <Section title={title}>
        <SectionFallback query={query} />
      </Section>
    );
  }
  return (
    <Section title={title} action={notes ? { label: t('common.edit'), ...editAction } : undefined}>
      {notes ? (
        <NotesCard notes={notes} />
      ) : (
        <RowGroup>
          <Row
            {...editAction}
            title={t('patients.card.addNotes')}
            subtitle={t('patients.card.notesHint')}
            subtitleLineCount={0}
            leading={<IconCircle icon={NotebookPen} tone="blue" />}
          />
        </RowGroup>
      )}
      <NoteEditorSheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title={title}
        note={notes}
        maxLength={MAX_LENGTHS.PatientPatch.clinical_notes}
        onSave={(note) => enqueueUpdate('patient', patient, { clinical_notes: note ?? '' })}
      />
    </Section>
  );
}
