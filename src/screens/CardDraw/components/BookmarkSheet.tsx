import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import LockIcon from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { BottomSheet } from '../../../components/BottomSheet/BottomSheet';
import { Button } from '../../../components/Button/Button';
import { ButtonPair } from '../../../components/ButtonPair/ButtonPair';
import { FieldError } from '../../../components/FieldError/FieldError';
import { Notice } from '../../../components/Notice/Notice';
import { TextField } from '../../../components/TextField/TextField';
import {
  MAX_BOOKMARK_FIELD_LENGTH,
  type Bookmark,
  type BookmarkFields,
} from '../../../domain/bookmarks/bookmark';
import type { Task } from '../../../domain/tasks/task';
import { getLengthError } from '../../../domain/tasks/taskValidation';
import { countCodePoints } from '../../../domain/text/text';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useStyles } from '../../../hooks/useStyles';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectIsPlusActive } from '../../../redux/selectors';
import { saveBookmark } from '../../../redux/thunks/bookmarkThunks';
import { createCardDrawStyles } from '../CardDrawScreen.styles';

const FIELD_LABELS: [keyof BookmarkFields, string][] = [
  ['doneSoFar', 'Done so far'],
  ['nextStep', 'Next step'],
];

interface BookmarkSheetProps {
  task: Task;
  bookmark: Bookmark | null;
  onClose: () => void;
}

export function BookmarkSheet({ task, bookmark, onClose }: BookmarkSheetProps) {
  const styles = useStyles(createCardDrawStyles);
  const dispatch = useAppDispatch();
  const isPlusActive = useAppSelector(selectIsPlusActive);
  const savedFields: BookmarkFields = {
    doneSoFar: bookmark?.doneSoFar ?? '',
    nextStep: bookmark?.nextStep ?? '',
  };
  const [fields, setFields] = useState(savedFields);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const getFieldError = (field: keyof BookmarkFields) =>
    getLengthError(fields[field], MAX_BOOKMARK_FIELD_LENGTH);

  const handleSave = useAsyncHandler(async () => {
    await dispatch(saveBookmark(task.id, fields));
    onClose();
  });

  function renderFooter(): ReactNode {
    // Not a dialog: iOS can fail to dismiss two stacked modals at once.
    if (isConfirmingDiscard) {
      return (
        <>
          <FieldError message="Leave without saving?" />
          <ButtonPair
            primary={
              <Button
                label="Keep editing"
                isCompact
                onPress={() => setIsConfirmingDiscard(false)}
              />
            }
            secondary={
              <Button
                label="Discard changes"
                variant="danger"
                isCompact
                onPress={onClose}
              />
            }
          />
        </>
      );
    }
    return isPlusActive ? (
      <Button
        label="Save bookmark"
        icon={BookmarkIcon}
        disabled={FIELD_LABELS.some(([field]) => getFieldError(field))}
        onPress={handleSave}
      />
    ) : (
      <Notice
        icon={LockIcon}
        message="Your bookmark is kept. Changing it needs Plus."
        isCentered
      />
    );
  }

  return (
    <BottomSheet
      label={task.title}
      title="Keep your place"
      onClose={
        shallowEqual(fields, savedFields)
          ? onClose
          : () => setIsConfirmingDiscard(true)
      }
      footer={renderFooter()}
    >
      {FIELD_LABELS.map(([field, label]) => (
        <TextField
          key={field}
          label={label}
          detail={`${countCodePoints(
            fields[field],
          )} / ${MAX_BOOKMARK_FIELD_LENGTH}`}
          variant="body"
          multiline
          readOnly={!isPlusActive}
          value={fields[field]}
          error={getFieldError(field)}
          style={styles.bookmarkInput}
          onChangeText={text => setFields({ ...fields, [field]: text })}
        />
      ))}
    </BottomSheet>
  );
}
