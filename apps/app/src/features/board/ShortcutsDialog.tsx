import type { ReactNode } from 'react';
import { defineText } from '../../i18n/define-text';
import { Dialog } from '../../ui/Dialog';
import { Fact } from '../../ui/ListRow';
import { useBoardText } from './text';

const useText = defineText('board-shortcuts', {
  en: {
    go: 'Go from cell to cell',
    goKeys: 'Arrow keys',
    open: 'Edit a shift, or add one to an empty cell',
    openKeys: 'Enter',
    add: 'Add a shift',
    addKeys: 'N',
    who: 'Who can take this?',
    whoKeys: 'W',
    select: 'Select',
    selectKeys: 'Space, or Ctrl + click',
    extend: 'Select a block',
    extendKeys: 'Shift + arrow, or Shift + click',
    all: 'Select all',
    allKeys: 'Ctrl + A',
    move: 'Move',
    moveKeys: 'Alt + arrow, or drag',
    drag: 'Copy by dragging',
    dragKeys: 'Ctrl or Alt + drag',
    clipboard: 'Copy, cut, paste',
    clipboardKeys: 'Ctrl + C, X, V',
    remove: 'Delete',
    removeKeys: 'Delete',
    undo: 'Undo',
    undoKeys: 'Ctrl + Z',
    mac: 'On a Mac, use Cmd for Ctrl and Option for Alt.',
  },
  fr: {
    go: 'Passer d’une case à l’autre',
    goKeys: 'Flèches',
    open: 'Modifier un créneau, ou en ajouter un',
    openKeys: 'Entrée',
    add: 'Ajouter un créneau',
    addKeys: 'N',
    who: 'Qui peut le prendre ?',
    whoKeys: 'W',
    select: 'Sélectionner',
    selectKeys: 'Espace, ou Ctrl + clic',
    extend: 'Sélectionner un bloc',
    extendKeys: 'Maj + flèche, ou Maj + clic',
    all: 'Tout sélectionner',
    allKeys: 'Ctrl + A',
    move: 'Déplacer',
    moveKeys: 'Alt + flèche, ou glisser',
    drag: 'Copier en glissant',
    dragKeys: 'Ctrl ou Alt + glisser',
    clipboard: 'Copier, couper, coller',
    clipboardKeys: 'Ctrl + C, X, V',
    remove: 'Supprimer',
    removeKeys: 'Suppr',
    undo: 'Annuler',
    undoKeys: 'Ctrl + Z',
    mac: 'Sur Mac, Cmd remplace Ctrl et Option remplace Alt.',
  },
});

const JOBS = [
  'go',
  'open',
  'add',
  'who',
  'select',
  'extend',
  'all',
  'move',
  'drag',
  'clipboard',
  'remove',
  'undo',
] as const;

export function ShortcutsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useText();
  return (
    <Dialog title={useBoardText()('shortcuts')} subtitle={t('mac')} onClose={onClose}>
      {JOBS.map((job) => (
        <Fact key={job} label={t(job)}>
          {t(`${job}Keys`)}
        </Fact>
      ))}
    </Dialog>
  );
}
