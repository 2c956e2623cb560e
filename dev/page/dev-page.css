:root {
  color-scheme: light dark;
  --line: 1px solid light-dark(#dfe2e8, #2a3040);
  --muted: light-dark(#5b6478, #9aa3b5);
  --brand: light-dark(#2745d6, #93a6ff);
  background: light-dark(#f2f3f6, #0c0f16);
  color: light-dark(#131826, #eef0f5);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
}
body {
  max-width: 960px;
  margin: 0 auto;
  padding: 6vh 16px;
}
header {
  display: flex;
  gap: 12px;
  align-items: center;
  margin-bottom: 32px;
}
main {
  display: grid;
  gap: 32px;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
}
section {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
h1 {
  margin: 0;
  font-size: 20px;
  line-height: 1.25;
}
h2 {
  display: flex;
  justify-content: space-between;
  margin: 0;
  font-size: 15px;
}
a {
  color: var(--brand);
  font-weight: 400;
}
small {
  display: block;
  color: var(--muted);
  font-size: 13px;
  font-weight: 400;
}
summary,
.row {
  display: block;
  padding: 12px 16px;
  cursor: pointer;
  &:hover {
    background: light-dark(#f7f8fa, #1c2130);
  }
}
p {
  margin: 0;
  padding: 0 16px 16px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.card {
  overflow: hidden;
  border: var(--line);
  border-radius: 12px;
  background: light-dark(#fff, #151924);
  & > * + * {
    border-top: var(--line);
  }
}
.row {
  display: flex;
  align-items: center;
  color: inherit;
  text-decoration: none;
  outline-offset: -2px;
  b {
    flex: 0 0 96px;
    color: var(--brand);
    text-transform: capitalize;
  }
}
.empty {
  padding: 40px 16px;
  color: var(--muted);
  text-align: center;
}
