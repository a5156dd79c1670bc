:root {
  color-scheme: light dark;
  background: #f7f5f1;
  --focus-color: #0b5563;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

@media (prefers-color-scheme: dark) {
  :root {
    background: #101517;
    --focus-color: #6cc9d6;
  }
}

:focus-visible {
  outline: 2px solid var(--focus-color);
  outline-offset: -2px;
}

/* A control's children paint over its outline, so this repeats it above them. The inner line shows on any fill. */
:is(a, button, [role='button'], [role='tab'], [role='checkbox']):focus-visible::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1;
  border: 2px solid var(--focus-color);
  border-radius: inherit;
  box-shadow: inset 0 0 0 2px Canvas;
  pointer-events: none;
}

/* The frame around a field shows its focus, and a dialog takes the focus only to be announced. */
:is(input, textarea, [role='dialog']):focus-visible {
  outline: none;
}
