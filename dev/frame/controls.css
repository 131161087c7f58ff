#controls {
  box-sizing: border-box;
  flex: none;
  width: 340px;
  max-width: calc(100vw - 24px);
  max-height: calc(100dvh - 40px);
  padding: 20px;
  overflow-y: auto;
  border: 0;
  border-radius: 24px;
  color: inherit;
  background: var(--surface);
  box-shadow: 0 8px 32px #0002;

  &::backdrop {
    background: #0008;
  }
  header {
    display: flex;
    align-items: center;
    gap: 12px;
    margin-bottom: 16px;
  }
  header img {
    width: 44px;
    border-radius: 10px;
  }
  h1 {
    margin: 0;
    font: 22px/26px BricolageGrotesque-Bold;
  }
  header p {
    margin: 0;
    color: var(--text-muted);
  }
  a {
    color: inherit;
  }
  .notice {
    padding: 10px 12px;
    border-radius: 12px;
    color: light-dark(#8a5400, #f0b454);
    background: #f0b45426;
  }
  .notice strong {
    display: block;
    font-family: Inter-SemiBold;
  }

  fieldset {
    min-width: 0;
    margin: 16px 0 0;
    padding: 0;
    border: 0;
  }
  legend {
    margin-bottom: 6px;
    padding: 0;
    font-family: Inter-SemiBold;
  }
  label[for] {
    display: block;
    margin-bottom: 4px;
    color: var(--text-muted);
  }
  form {
    margin-bottom: 10px;
  }
  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    min-height: 30px;
  }

  button,
  input:not([type]),
  textarea {
    box-sizing: border-box;
    padding: 9px 12px;
    border: 0;
    border-radius: 10px;
    color: inherit;
    background: var(--muted);
    font: inherit;
  }
  input:not([type]),
  textarea {
    display: block;
    width: 100%;
    min-width: 0;
    resize: none;
  }
  button {
    flex: 1;
    font-family: Inter-Medium;
    white-space: nowrap;
    cursor: pointer;
  }
  button:active,
  button:disabled {
    opacity: 0.6;
  }
  button.primary {
    color: var(--surface);
    background: var(--text);
  }

  .segments {
    padding: 3px;
    border-radius: 12px;
    background: var(--muted);
  }
  .framed & .segments {
    display: flex;
  }
  .segments button {
    flex: auto;
    padding: 7px 8px;
    color: var(--text-muted);
  }
  .segments [aria-pressed='true'] {
    color: var(--text);
    background: var(--surface);
  }

  [role='switch'] {
    width: 36px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    appearance: none;
    cursor: pointer;
    transition: background 150ms;
    background: radial-gradient(closest-side, var(--surface) 72%, transparent 80%) left / 22px
      no-repeat #8a8a8a;
  }
  [role='switch']:checked {
    background-position: right;
    background-color: var(--text);
  }

  dl {
    display: grid;
    grid-template-columns: 56px 1fr;
    gap: 6px;
    margin: 0;
  }
  dt {
    color: var(--text-muted);
  }
  dd {
    margin: 0;
  }
  kbd {
    padding: 1px 6px;
    border-radius: 5px;
    background: var(--muted);
    font: 12px Inter-Medium;
  }
}
