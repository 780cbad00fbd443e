button,
input,
select {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  text-rendering: inherit;
}

button,
select,
label {
  cursor: pointer;
}

button:disabled {
  opacity: 0.5;
  cursor: default;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: -1px;
}

strong {
  font-weight: 600;
}

small,
.hint {
  color: var(--secondary);
  font-size: 12px;
}

[role='alert'] {
  margin-top: 6px;
  color: var(--error);
}

select,
input[type='text'] {
  width: 170px;
  height: 30px;
  padding: 0 8px;
  border-radius: 8px;
  background: var(--input);
  font-weight: 400;
  text-overflow: ellipsis;
}

[role='switch'] {
  width: 36px;
  height: 22px;
  border-radius: 11px;
  background: radial-gradient(circle, #fff 8.5px, #fff0 9.5px) 0 / 22px no-repeat #8a929c80;
  appearance: none;
  cursor: inherit;
  transition: background 0.15s;

  &:checked {
    background-color: var(--accent);
    background-position: 14px;
  }
}

.icon {
  width: 11px;
  height: 11px;
  overflow: visible;
  fill: currentColor;
}

.pill {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  height: 30px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 15px;
  background: var(--card);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;

  &:enabled:hover {
    border-color: var(--secondary);
  }

  &[aria-pressed='true'] {
    border-color: var(--accent);
    background: var(--accent);
    color: #1b1f23;
  }
}

.link {
  align-self: start;
  color: var(--accent-text);
  font-weight: 600;
  text-decoration: none;

  &:hover {
    text-decoration: underline;
  }
}

.login {
  display: grid;
  grid-template-columns: 42px 1fr;
  align-items: center;
  width: calc(100% + 16px);
  margin: 0 -8px;
  padding: 6px 8px;
  border-radius: 10px;

  &:enabled:hover {
    background: var(--input);
  }
}

.login-avatar {
  display: grid;
  grid-row: span 2;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: #2ecc7124;
  color: var(--accent-text);
  font-size: 12px;
  font-weight: 700;
}

.entry {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 2px;
  padding: 9px 11px;
  border-radius: 12px;
  background: var(--input);
  color: var(--text);
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.scheduled {
  border: 1px dashed var(--border);
  background: none;
}

.notification {
  > :first-child {
    display: grid;
    grid-template-columns: 38px 1fr;
  }

  img {
    grid-row: span 2;
    width: 28px;
    margin-top: 3px;
  }

  .link {
    margin: 4px 0 0 38px;
  }
}
