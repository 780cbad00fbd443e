:root {
  --stage: light-dark(#e9ecf0, #0e0f11);
  --card: light-dark(#ffffff, #1a1b1e);
  --input: light-dark(#f0f2f5, #26282c);
  --border: light-dark(#e1e4e8, #303338);
  --text: light-dark(#1b1f23, #e8e8e8);
  --secondary: light-dark(#5f6771, #a0a0a0);
  --accent: #2ecc71;
  --accent-text: light-dark(#1c7d45, #2ecc71);
  --error: light-dark(#c82938, #f64f59);
  color-scheme: light dark;
}

* {
  box-sizing: border-box;
  margin: 0;
  scrollbar-width: thin;
}

body {
  background: var(--stage);
  color: var(--text);
  font:
    13px/1.35 Inter,
    'Noto Color Emoji',
    sans-serif;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

#panel {
  display: grid;
  grid-template: 100vh / 296px minmax(0, 1fr) 280px;
}

.sidebar {
  overflow-y: auto;
  outline: 1px solid var(--border);
  background: var(--card);
}

.stage {
  display: flex;
  align-items: safe center;
  justify-content: safe center;
  overflow: auto hidden;
}

@media (max-width: 860px) {
  #panel {
    grid-template: 100vh / 100%;
  }

  .stage {
    order: -1;
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 14px 16px;
  border-bottom: 1px solid var(--border);

  img {
    width: 32px;
  }

  h1 {
    flex: 1;
    font:
      700 22px Georgia,
      serif;
  }
}

.section {
  padding: 14px 16px 12px;

  & + & {
    border-top: 1px solid var(--border);
  }

  h2 {
    margin-bottom: 6px;
    color: var(--secondary);
    font-size: 11px;
    letter-spacing: 0.6px;
    text-transform: uppercase;
  }
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 34px;
  font-weight: 500;
}

.button-row {
  display: flex;
  gap: 8px;
  margin-top: 8px;

  > * {
    flex: auto;
  }

  &.wrapping {
    flex-wrap: wrap;
  }
}

.entries {
  display: flex;
  flex-direction: column;
  gap: 6px;
  max-height: 34vh;
  overflow-y: auto;
}

.mail {
  width: min(620px, 90vw);
  margin: auto;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--card);

  &::backdrop {
    background: #0008;
  }

  iframe {
    width: 100%;
    height: min(520px, 70vh);
    margin-top: 8px;
    border: 1px solid var(--border);
    border-radius: 10px;
  }
}
