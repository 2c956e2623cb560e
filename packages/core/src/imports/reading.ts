import * as v from 'valibot';
import type { Question, RowError } from '../api/imports';
import { problemOf } from '../api/parse-input';
import { getOrAdd } from '../lists';
import type { Problem, ProblemValues } from '../problems/catalogue';
import { isField, type Field } from './fields';

export interface Cell {
  row: number;
  column: string;
  text: string;
}

/** A row has a cell, perhaps empty, for each field that has a column. */
export type Row = { number: number } & Partial<Record<Field, Cell>>;

export type Answers = Record<string, string | undefined>;

interface Doubt extends Pick<Question, 'kind'>, Partial<Pick<Question, 'options' | 'suggestion'>> {
  /** Cells with the same subject share one question. */
  subject?: string;
  /** Stands until another answer is given. */
  assumed?: string;
  accepts?: (answer: string) => boolean;
}

export function questionId(kind: Question['kind'], subject?: string): string {
  return subject ? `${kind}:${subject}` : kind;
}

/** Where to point for a fault in a field, even one that has no column. */
export function cellOf(row: Row, field?: string | null): Cell {
  const named = row.name ?? row.lastName ?? row.firstName ?? row.email ?? row.payrollNumber;
  return (
    (isField(field) ? row[field] : undefined) ??
    row.times ??
    named ?? { row: row.number, column: '', text: '' }
  );
}

/** One pass over a file. It gathers every error and question instead of stopping at the first. */
export class Reading {
  private readonly errorsByCell = new Map<string, RowError>();
  private readonly questionsById = new Map<string, Question>();

  constructor(readonly answers: Answers = {}) {}

  get errors(): RowError[] {
    return [...this.errorsByCell.values()].sort((a, b) => a.row - b.row);
  }

  get questions(): Question[] {
    return [...this.questionsById.values()];
  }

  get isSound(): boolean {
    return this.errorsByCell.size === 0 && this.questions.every(({ answer }) => answer);
  }

  refuse(cell: Cell, problem: Problem, values?: ProblemValues): undefined {
    getOrAdd(this.errorsByCell, `${cell.row} ${cell.column}`, () => ({ ...cell, problem, values }));
    return undefined;
  }

  /** The answer, once there is one that fits. */
  ask(
    cell: Cell,
    { kind, subject, options = [], suggestion, assumed, accepts }: Doubt,
  ): string | undefined {
    const id = questionId(kind, subject);
    return getOrAdd(this.questionsById, id, () => {
      const given = this.answers[id];
      const fits = given && (options.some(({ value }) => value === given) || accepts?.(given));
      return { ...cell, id, kind, options, suggestion, answer: fits ? given : assumed };
    }).answer;
  }

  /** Undefined for an empty cell, and for one that cannot be read, which is an error. */
  read<Value>(
    cell: Cell | undefined,
    reader: (text: string) => Value | undefined,
    problem: Problem,
  ): Value | undefined {
    return cell?.text ? (reader(cell.text) ?? this.refuse(cell, problem)) : undefined;
  }

  /** Passes a row's values through a form's schema. */
  check<Output>(
    row: Row,
    schema: v.GenericSchema<unknown, Output>,
    values: object,
  ): Output | undefined {
    const result = v.safeParse(schema, values);
    if (result.success) return result.output;
    for (const issue of result.issues)
      this.refuse(cellOf(row, v.getDotPath(issue)), problemOf(issue));
    return undefined;
  }
}
