/* The colours and sizes come from the theme, as variables set on .board. */
.board {
  --side: 236px;
  --narrowest: 118px;
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  min-height: 0;
  overflow: auto;
  isolation: isolate;
  will-change: scroll-position;
  background: var(--base);
  scroll-padding: var(--head) 0 104px var(--side);
  color: var(--ink);
  font-size: 12px;
  line-height: 16px;
  user-select: none;
}
.board[data-unit='month'] {
  --narrowest: 31px;
}
.board,
.board * {
  box-sizing: border-box;
}
.board:focus-visible {
  outline: none;
}
.board b {
  font-weight: 600;
}
.board small {
  font-size: 12px;
}
.board svg {
  flex: none;
}

.board [role='row'] {
  display: grid;
  flex: none;
  grid-template-columns: var(--side) repeat(var(--columns), minmax(0, 1fr));
  width: 100%;
  min-width: calc(var(--side) + var(--columns) * var(--narrowest));
  background: var(--base);
}
.board [role='row'] > * {
  position: relative;
  border-right: 1px solid var(--hairline);
}
.board [role='row'] > :first-child {
  position: var(--side-position, relative);
  left: 0;
  z-index: 2;
  background: inherit;
  padding-inline: 20px 12px;
  border-color: var(--rule);
}
/* A sticky cell on every line slows scrolling, so it sticks only where the days may not all fit. */
@media (width < 1300px) {
  .board {
    --side-position: sticky;
  }
}
@media (width < 1440px) {
  .board[data-unit='month'] {
    --side-position: sticky;
  }
}
.board [role='row'] > :last-child {
  border-color: transparent;
}
.board [role][data-shaded] {
  background: var(--subtle);
}

.board-head {
  position: sticky;
  top: 0;
  z-index: 3;
  height: var(--head);
  border-bottom: 1px solid var(--rule);
  color: var(--secondary);
  font-size: 13px;
  font-weight: 500;
}
.board-head > * {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 0 12px;
}
.board-head b {
  color: var(--ink);
}
.board-head [aria-current] {
  box-shadow: inset 0 -2px var(--brand);
  color: var(--brand-ink);
}
.board-head [aria-current] b {
  flex: none;
  width: 22px;
  border-radius: 11px;
  background: var(--brand);
  color: var(--on-brand);
  line-height: 22px;
  text-align: center;
}
.board-head .board-scale {
  gap: 0;
  padding: 0;
}
.board-scale small {
  flex: 1;
  padding-left: 4px;
}

.board-lines {
  position: relative;
  flex: 1 0 auto;
}
.board-line {
  position: absolute;
  height: var(--line);
  contain: strict;
}
.board-line[data-last] {
  border-bottom: 1px solid var(--hairline);
}
.board-line [role='rowheader'] {
  display: flex;
  align-items: center;
  gap: 10px;
}
.board[aria-readonly='false'] [data-column] {
  cursor: pointer;
}
.board[aria-readonly='false']:not([data-pasting]) [data-column]:empty:hover::before {
  content: '+' / '';
  position: absolute;
  inset: 4px;
  display: grid;
  place-items: center;
  border-radius: 6px;
  background: var(--sunken);
  color: var(--muted);
  font-size: 18px;
}
.board:is(:focus-visible, [data-pasting]) [data-cursor],
.board [data-drop] {
  border-radius: 8px;
  outline: 2px solid var(--focus);
  outline-offset: -2px;
}
.board [role][data-drop] {
  background: var(--brand-soft);
}
.board[data-unit='day'] [data-column] {
  background-image: linear-gradient(to left, var(--hairline) 1px, transparent 1px);
  background-size: calc(100% / var(--hours));
}

.board .board-foot {
  position: sticky;
  bottom: 0;
  z-index: 3;
  border-top: 1px solid var(--rule);
  background: var(--subtle);
  color: var(--secondary);
  font-size: 13px;
  line-height: 20px;
}
.board-foot > * {
  display: flex;
  flex-direction: column;
  padding: 9px 12px;
}
.board-foot p {
  display: flex;
  gap: 6px;
  margin: 0;
  white-space: nowrap;
}
.board-foot b {
  color: var(--ink);
}

.board-about {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  color: var(--muted);
  white-space: nowrap;
}
.board-about > div {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 18px;
}
.board .board-about b {
  color: var(--ink);
  font-size: 13px;
  font-weight: 500;
}
.board-about em {
  color: var(--secondary);
  font-style: normal;
  font-weight: 500;
}
.board-ring {
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border: 1px solid var(--strong);
  border-radius: 14px;
  background: var(--base);
  color: var(--secondary);
}
.board-gauge {
  display: flex;
  flex: 1;
  gap: 2px;
  height: 5px;
}
.board-gauge i {
  border-radius: 3px;
  background: var(--strong);
}
.board-gauge [data-part='left'] {
  background: var(--sunken);
}
.board-gauge [data-part='over'] {
  background: var(--ink);
}

.board-clip {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.board-end {
  margin-left: auto;
}
.board-icon {
  display: inline-flex;
  align-items: center;
  gap: 4px;
}
.board-spoken {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.board [data-strong] {
  color: var(--ink);
  font-weight: 600;
}
.board [data-alarm] {
  color: var(--warning-ink);
  font-weight: 500;
}

.board[data-unit='month'] .board-wide {
  display: none;
}
.board[data-unit='month'] :is(.board-head, .board-foot) > :not(:first-child) {
  flex-direction: column;
  align-items: center;
  gap: 0;
  padding-inline: 0;
  font-size: 10px;
  letter-spacing: -0.3px;
}
.board[data-unit='month'] .board-head > * {
  justify-content: center;
}
.board[data-unit='month'] .board-head b {
  line-height: 18px;
}
