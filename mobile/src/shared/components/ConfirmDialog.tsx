import { createTextSchema } from '@tapak/core/api/fields';
import { formatFieldIssue, validateInput } from '@tapak/core/errors/field-issues';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useLanguage } from '../hooks';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { TextField } from './inputs/TextField';
import { FailureNotice } from './Notice';
import { Sheet } from './Sheet';

interface CommentOptions {
  label: string;
  required?: boolean;
  /** Defaults to 500. */
  maxLength?: number;
}

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  comment?: CommentOptions;
  /**
   * Receives the trimmed comment. `onClose` follows once a returned promise resolves; if it
   * rejects, the dialog shows the failure and keeps the comment.
   */
  onConfirm(comment: string): unknown;
  onClose(): void;
  children?: ReactNode;
}

type Submission = { status: 'idle' | 'invalid' | 'pending' } | { status: 'failed'; error: unknown };

/** Open while it is mounted. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel, destructive, comment, onConfirm, onClose } =
    props;
  const { t } = useTranslation();
  const language = useLanguage();
  const [text, setText] = useState('');
  const [submission, setSubmission] = useState<Submission>({ status: 'idle' });

  const maxLength = comment?.maxLength ?? 500;
  const minLength = comment?.required ? 1 : 0;
  const validation = validateInput(createTextSchema(minLength, maxLength), text);
  const issue =
    submission.status === 'invalid' && !validation.success ? validation.issues[0] : undefined;

  // On a small screen, the comment's error can lie below the visible part of the sheet.
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (submission.status === 'invalid') scrollRef.current?.scrollToEnd();
  }, [submission]);

  async function submitConfirmation(): Promise<void> {
    if (!validation.success) return setSubmission({ status: 'invalid' });
    setSubmission({ status: 'pending' });
    try {
      await onConfirm(validation.value);
      onClose();
    } catch (error) {
      setSubmission({ status: 'failed', error });
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      closeOnBackdrop={text === ''}
      scrollRef={scrollRef}
      footer={
        <>
          {submission.status === 'failed' && <FailureNotice error={submission.error} />}
          <ButtonRow>
            <Button variant="tonal" label={cancelLabel ?? t('cancel')} onPress={onClose} />
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              loading={submission.status === 'pending'}
              onPress={submitConfirmation}
            />
          </ButtonRow>
        </>
      }
    >
      {message ? <AppText color="secondary">{message}</AppText> : null}
      {props.children}
      {comment && (
        <TextField
          multiline
          label={comment.label}
          optional={minLength === 0}
          characterLimit={maxLength}
          error={issue && formatFieldIssue(issue, language)}
          value={text}
          onChangeText={setText}
        />
      )}
    </Sheet>
  );
}
