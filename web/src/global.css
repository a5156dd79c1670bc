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

/* The frame around a field shows its focus. */
input:focus-visible {
  outline: none;
}
