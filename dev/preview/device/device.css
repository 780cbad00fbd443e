:root {
  --inset-top: 47px;
  --inset-bottom: 21px;
}

/* A phone this short has a thin status bar and a home button. */
@media (max-height: 700px) {
  :root {
    --inset-top: 22px;
    --inset-bottom: 0px;
  }
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  user-select: none;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

#app {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so this gives the insets to the element that reads them. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/*
 * A covered screen and an inactive tab retain their layout and are not drawn, as on a phone. With no
 * height, a FlashList mounts every row. Unlike `visibility`, this restyles no descendant.
 */
#app [aria-hidden='true'][style*='display: none'],
#app [style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}

/* installFontScale.ts sets these properties. Without --line-height, the line height is inherited. */
.scaled-text [data-scaled-text] {
  --text-scale: min(var(--font-scale), var(--max-font-scale, var(--font-scale)));
  font-size: calc(var(--font-size, 14px) * var(--text-scale)) !important;
  line-height: calc(var(--line-height) * var(--text-scale)) !important;
}

.time-picker {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: #7878802e;
  font:
    500 17px Inter,
    sans-serif;
}

.refresh-control {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  overflow: hidden;
}

.permission-prompt {
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: light-dark(#f7f7f8, #2c2c2e);
  color-scheme: light dark;
  font:
    17px Inter,
    sans-serif;
  text-align: center;

  &::backdrop {
    background: #0005;
  }

  p {
    margin: 20px 16px;
    font-weight: 600;
  }

  form {
    display: flex;
    border-top: 1px solid #8884;
  }

  button {
    flex: 1;
    height: 46px;
    border: 0;
    background: none;
    color: light-dark(#0062cc, #64adff);
    font: inherit;
    cursor: pointer;
  }

  button + button {
    border-left: 1px solid #8884;
    font-weight: 600;
  }
}
