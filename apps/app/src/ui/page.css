:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: 1px;
}

/* These fill a box that clips, so their ring is drawn inside. */
:is(
  input,
  textarea,
  [role='row'],
  [role='rowgroup'],
  [role='listbox'],
  [role='menuitem'],
  [data-ring='inside']
):focus-visible {
  outline-offset: -2px;
}

html,
body,
#root {
  height: 100%;
}

html {
  color-scheme: light dark;
  background: light-dark(#f2f3f6, #0c0f16);
  -webkit-font-smoothing: antialiased;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* MapLibre's controls have no dark theme. */
[data-scheme='dark'] .maplibregl-ctrl {
  filter: invert(0.88) grayscale(1);
}
