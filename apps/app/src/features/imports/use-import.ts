import { useMutation } from '@tanstack/react-query';
import { importRoutes, type Review, type ReviewRequest } from '@timesheet/core/api/imports';
import type { DownloadedFile } from '@timesheet/core/api/route';
import {
  MAX_IMPORT_BYTES,
  tooLargeToImport,
  type ImportKind,
} from '@timesheet/core/imports/fields';
import { fromByteArray } from 'base64-js';
import { useState } from 'react';
import { requireNetwork } from '../../api/mutations';
import { useApi, useApiClient } from '../../api/use-api';
import { useLanguage } from '../../i18n/language';
import { usePlatform } from '../../platform/platform';
import { toastError } from '../../ui/toast';

type Answers = ReviewRequest['answers'];
export type ChosenFile = Pick<DownloadedFile, 'name' | 'bytes'>;

interface Attempt extends Pick<ReviewRequest, 'source' | 'answers' | 'confirm'> {
  name: string;
}

export interface ImportFlow {
  /** Of the file being read or reviewed. */
  name?: string;
  review?: Review;
  answers: Answers;
  busy: 'checking' | 'saving' | null;
  error: Error | null;
  pickFile: () => void;
  openFile: (file: ChosenFile) => void;
  /** Kept during the review, so that a wrong cell can be put right in place. */
  pasted: string;
  setPasted: (pasted: string) => void;
  openPasted: (name: string) => void;
  /** Only while pasted cells, and not a file, are reviewed. */
  editPasted?: () => void;
  answer: (changes: Answers) => void;
  confirm: () => void;
  reset: () => void;
}

/** Another sheet has other columns, and other columns raise other questions. */
function withChanges(answers: Answers, changes: Answers): Answers {
  if ('sheet' in changes) return changes;
  const isLayout = (id: string): boolean => id === 'sheet' || id.startsWith('column:');
  const kept = Object.keys(changes).some(isLayout)
    ? Object.fromEntries(Object.entries(answers).filter(([id]) => isLayout(id)))
    : answers;
  return { ...kept, ...changes };
}

/** The server keeps nothing between steps: each one sends the file with the answers so far. */
export function useImport(kind: ImportKind): ImportFlow {
  const language = useLanguage();
  const { files } = usePlatform();
  const [call, callAndRefresh] = [useApiClient(), useApi()];
  const [review, setReview] = useState<Review>();
  const [pasted, setPasted] = useState('');
  const {
    mutate,
    reset,
    variables: attempt,
    isPending,
    error,
  } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: ({ source, answers, confirm }: Attempt) => {
      requireNetwork();
      return (confirm ? callAndRefresh : call)(importRoutes.review, {
        body: { kind, source, answers, confirm, language },
      });
    },
  });

  const send = (next: Attempt): void => {
    // A later request would hide the outcome of the one that saves.
    if (!(isPending && attempt?.confirm)) mutate(next, { onSuccess: setReview });
  };
  const open = (name: string, source: Attempt['source']): void => {
    setReview(undefined);
    send({ name, source, answers: {}, confirm: false });
  };
  const openFile = ({ name, bytes }: ChosenFile): void =>
    bytes.length > MAX_IMPORT_BYTES
      ? toastError(tooLargeToImport())
      : open(name, { base64: fromByteArray(bytes) });
  const leaveReview = (): void => {
    setReview(undefined);
    reset();
  };
  const activity = attempt?.confirm ? 'saving' : 'checking';

  return {
    name: attempt?.name,
    review,
    answers: attempt?.answers ?? {},
    busy: isPending ? activity : null,
    error,
    // Systems disagree on the media type of a CSV file, and the server tells what it cannot read.
    pickFile: () => void files.pick(['*/*']).then((file) => file && openFile(file), toastError),
    openFile,
    pasted,
    setPasted,
    openPasted: (name) => open(name, { pasted }),
    editPasted: attempt && 'pasted' in attempt.source ? leaveReview : undefined,
    answer: (changes) =>
      attempt &&
      send({ ...attempt, answers: withChanges(attempt.answers, changes), confirm: false }),
    confirm: () => attempt && send({ ...attempt, confirm: true }),
    reset() {
      setPasted('');
      leaveReview();
    },
  };
}

export interface ReviewProps {
  kind: ImportKind;
  flow: ImportFlow;
  review: Review;
}
