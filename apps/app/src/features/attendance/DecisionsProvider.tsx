import type { Entry } from '@timesheet/core/api/entries';
import { useState, type ReactNode } from 'react';
import { CorrectionDialog } from '../entries/CorrectionDialog';
import { KeepDialog } from './KeepDialog';
import { RejectDialog } from './RejectDialog';
import { DecisionsContext, useDecisionCalls, type Question } from './use-decisions';

const DIALOGS = { reject: RejectDialog, correct: CorrectionDialog, keep: KeepDialog };

interface DecisionsProviderProps {
  onDecided?: (entry: Entry) => void;
  children: ReactNode;
}

/** Holds a screen's decisions and their dialogs, which must outlive the row that they came from. */
export function DecisionsProvider({ onDecided, children }: DecisionsProviderProps): ReactNode {
  const [asked, setAsked] = useState<{ question: Question; entry: Entry } | null>(null);
  const calls = useDecisionCalls(onDecided);
  const Asked = asked && DIALOGS[asked.question];
  return (
    <DecisionsContext
      value={{
        ...calls,
        isAsking: asked !== null,
        ask: (question, entry) => setAsked({ question, entry }),
      }}
    >
      {children}
      {Asked && <Asked entry={asked.entry} onClose={() => setAsked(null)} />}
    </DecisionsContext>
  );
}
