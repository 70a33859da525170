/* The app's colours (apps/mobile/global.css); a test keeps the two in step. */
:root {
  color-scheme: light dark;
  --background: #ffffff;
  --foreground: #0a0a0a;
  --muted-foreground: #666666;
  --primary: #171717;
  --primary-foreground: #fafafa;
  --muted: #f5f5f5;
  --divider: #e5e5e5;
  --outline: #737373;
  --success: #166534;
  --warning: #92400e;
  --danger: #b91c1c;
  --success-tint: rgba(34, 197, 94, 0.15);
  --warning-tint: rgba(245, 158, 11, 0.15);
  --danger-tint: rgba(239, 68, 68, 0.15);
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #121212;
    --foreground: #fafafa;
    --muted-foreground: #999999;
    --primary: #f5f5f5;
    --primary-foreground: #171717;
    --muted: #2a2a2a;
    --divider: rgba(255, 255, 255, 0.15);
    --success: #22c55e;
    --warning: #f59e0b;
    --danger: #f87171;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--background);
  color: var(--foreground);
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
  color: var(--muted-foreground);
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
  background: var(--primary);
  color: var(--primary-foreground);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  background: var(--muted);
  color: var(--foreground);
}
.button:active,
.button:disabled {
  opacity: 0.6;
}

.notice {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--muted);
}
.notice.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.notice.danger {
  background: var(--danger-tint);
  color: var(--danger);
}
