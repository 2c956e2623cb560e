.board-chip,
.board-absence,
.board-limit {
  position: absolute;
  inset: 4px;
  display: flex;
  border: 1px solid transparent;
  border-radius: 6px;
}

.board-chip {
  flex-direction: column;
  justify-content: center;
  gap: 1px;
  padding: 0 3px 0 7px;
  overflow: hidden;
  background: var(--fill);
}
.board-chip[draggable='true']:hover {
  border-color: var(--edge);
}
.board-chip:is([data-state='draft'], [data-state='changed'], [data-state='removed']) {
  border: 1px dashed var(--edge);
  background: var(--base);
}
.board-chip[data-state='removed'] {
  text-decoration: line-through;
}
[aria-selected='true'] > .board-chip {
  box-shadow: 0 0 0 2px var(--focus);
}
.board-chip-top {
  display: flex;
  align-items: center;
  gap: 2px;
  height: 17px;
  white-space: nowrap;
}
.board-chip-top b {
  flex: 1;
  overflow: hidden;
}
.board .board-chip-top small {
  font-size: 10px;
  font-weight: 400;
}
.board-night {
  display: flex;
  align-items: center;
  gap: 2px;
  padding: 0 4px;
  border-radius: 4px;
  background: var(--base);
  font-size: 11px;
  font-weight: 600;
}
.board-mark {
  display: grid;
  flex: none;
  place-items: center;
  width: 20px;
  height: 18px;
  padding: 0;
  border: 0;
  border-radius: 5px;
  background: none;
  color: inherit;
  cursor: pointer;
}
.board-mark:hover {
  background: var(--base);
}
.board-mark[data-warning] {
  background: var(--warning);
  color: var(--on-warning);
}
.board-busy {
  border-color: var(--rule);
  background: var(--subtle);
  color: var(--muted);
}

/* It lies over the cells of its other dates, which must still take clicks and drops. */
.board-absence {
  z-index: 1;
  align-items: center;
  gap: 8px;
  padding: 0 9px;
  overflow: hidden;
  container-type: inline-size;
  background: var(--sunken);
  color: var(--secondary);
  pointer-events: none;
}
.board-absence[data-status='requested'] {
  border: 1px dashed var(--muted);
  background: var(--base);
}
.board-hours {
  margin-left: auto;
  white-space: nowrap;
}
@container (width < 300px) {
  .board-roomy {
    display: none;
  }
}
@container (width < 170px) {
  .board-hours {
    display: none;
  }
}

.board-limit {
  align-items: center;
  justify-content: center;
  color: var(--muted);
  font-size: 11px;
}
.board-limit[data-off] {
  background: repeating-linear-gradient(135deg, var(--hairline) 0 1px, transparent 1px 7px);
}

.board[data-unit='month'] .board-chip {
  inset: 4px 0;
  padding: 0;
  overflow: visible;
  font-size: 10px;
  letter-spacing: -0.5px;
  line-height: 14px;
}
.board[data-unit='month'] .board-chip-top b {
  display: flex;
  flex-direction: column;
  align-items: center;
  font-weight: 500;
}
.board[data-unit='month'] .board-mark {
  position: absolute;
  top: -4px;
  right: -3px;
  width: 16px;
  height: 14px;
}
.board[data-unit='month'] .board-mark:not([data-warning]) {
  display: none;
}
.board[data-unit='month'] .board-absence {
  padding: 0 3px;
}

@media (width < 1440px) {
  .board[data-unit='week'] :is(.board-night svg, [aria-current] small) {
    display: none;
  }
  .board-night {
    padding: 0 2px;
  }
}
