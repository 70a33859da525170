@import "@cwc/theme/browser.css";

:root {
  color-scheme: light dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--color-background);
  color: var(--color-foreground);
  font:
    1rem/1.5 -apple-system,
    "Segoe UI",
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 40rem;
  margin: 0 auto;
  padding: 24px 16px;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}
h2 {
  font-size: 1.125rem;
}
a {
  color: inherit;
}
.muted {
  color: var(--color-muted-foreground);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 56px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--color-primary);
  color: var(--color-primary-foreground);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  background: var(--color-muted);
  color: var(--color-foreground);
}
.button:active,
.button:disabled {
  opacity: 0.6;
}

.notice {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--color-muted);
}
.notice.warning {
  background: var(--color-warning-tint);
  color: var(--color-warning);
}
.notice.danger {
  background: var(--color-danger-tint);
  color: var(--color-danger);
}
