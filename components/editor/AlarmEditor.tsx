import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { AlarmConfigSections } from '@/components/alarm-config/AlarmConfigSections';
import { ConfigScrollView } from '@/components/alarm-config/ConfigScrollView';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { isRepeating, type AlarmDraft } from '@/domain/alarm';
import { formatTimeOfDay } from '@/domain/format';
import { useRetainedFiles } from '@/hooks/use-retained-files';

import { DayChips } from './DayChips';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { LabelField } from './LabelField';
import { SkipNextCard } from './SkipNextCard';
import { TimePickerDialog } from './time-picker/TimePickerDialog';
import { TimeButton } from './TimeButton';
import { Timeline } from './Timeline';
import { useAlarmDraft } from './use-alarm-draft';
import { useDraftForecast } from './use-draft-forecast';
import { useEditorActions } from './use-editor-actions';
import { useEditorExit } from './use-editor-exit';

interface AlarmEditorProps {
  initialDraft: AlarmDraft;
  isNew: boolean;
}

export function AlarmEditor({ initialDraft, isNew }: AlarmEditorProps): ReactElement {
  useRetainedFiles();
  const { draft, storedAlarm, hasChanges, setDraft, changeDraft } = useAlarmDraft(initialDraft);
  const forecast = useDraftForecast(draft);
  const exit = useEditorExit(hasChanges);
  const { isBusy, saveDraft, deleteAlarm, startTest } = useEditorActions(draft, exit.forceExit);

  const [openDialog, setOpenDialog] = useState<'time' | 'delete' | null>(isNew ? 'time' : null);
  const openTimePicker = useCallback(() => setOpenDialog('time'), []);
  const confirmDeletion = useCallback(() => setOpenDialog('delete'), []);
  const closeDialog = () => setOpenDialog(null);

  const { hour, minute } = draft;
  const mainTime = useMemo(() => ({ hour, minute }), [hour, minute]);
  // The sections are half of the screen's render, so they follow the frame in which it opens.
  const areSectionsMounted = useDeferredValue(true, false);

  return (
    <>
      <EditorHeader
        isNew={isNew}
        onCancel={exit.requestExit}
        onDelete={isNew ? undefined : confirmDeletion}
      />
      <ConfigScrollView>
        <TimeButton mainTime={mainTime} forecast={forecast} onPress={openTimePicker} />
        <DayChips repeatDays={draft.repeatDays} onChange={changeDraft} />
        <LabelField label={draft.label} onChange={changeDraft} />
        <Timeline
          preAlarm={draft.preAlarm}
          screenLight={draft.screenLight}
          flashLight={draft.flashLight}
          forecast={forecast}
        />
        {areSectionsMounted && (
          <AlarmConfigSections
            config={draft}
            mainTime={mainTime}
            onChange={(update) => setDraft((current) => ({ ...current, ...update(current) }))}
          />
        )}
        {areSectionsMounted && isRepeating(draft) && (
          <SkipNextCard
            skipNext={draft.skipNext}
            storedSkipNext={storedAlarm?.skipNext ?? false}
            forecast={forecast}
            onChange={changeDraft}
          />
        )}
      </ConfigScrollView>
      <EditorFooter isBusy={isBusy} onTest={startTest} onSave={saveDraft} />

      {openDialog === 'time' && (
        <TimePickerDialog
          schedule={draft}
          onCancel={closeDialog}
          onConfirm={(timeOfDay) => {
            changeDraft(timeOfDay);
            closeDialog();
          }}
        />
      )}
      <ConfirmDialog
        isOpen={openDialog === 'delete'}
        title="Delete this alarm?"
        message={`Your ${formatTimeOfDay(initialDraft, forecast.use24h)} alarm won’t ring again.`}
        confirmLabel="Delete"
        isDestructive
        onCancel={closeDialog}
        onConfirm={() => {
          closeDialog();
          deleteAlarm();
        }}
      />
      <ConfirmDialog
        isOpen={exit.isConfirmingDiscard}
        title={isNew ? 'Discard this alarm?' : 'Discard your changes?'}
        message={isNew ? 'It isn’t saved, so it won’t ring.' : 'The alarm will stay as it was.'}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onCancel={exit.cancelExit}
        onConfirm={exit.forceExit}
      />
    </>
  );
}
