main {
  max-width: 46rem;
  gap: 24px;
}
header {
  display: flex;
  align-items: center;
  gap: 16px;
}
.logo {
  flex: 0 0 64px;
  height: 64px;
  border-radius: 14px;
  background: var(--color-primary);
  color: var(--color-primary-foreground);
}
ol {
  display: grid;
  gap: 24px;
  padding: 0;
  list-style: none;
  counter-reset: step;
}
li,
section {
  display: grid;
  gap: 8px;
}
li {
  position: relative;
  padding-left: 48px;
  counter-increment: step;
}
li::before {
  content: counter(step);
  position: absolute;
  top: -2px;
  left: 0;
  display: grid;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: var(--color-muted);
  font-weight: 700;
}
main > section {
  padding-top: 24px;
  border-top: 1px solid var(--color-divider);
}
.button {
  width: fit-content;
  min-height: 48px;
  padding-inline: 24px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
}
.row > a:not(.button) {
  padding-block: 12px;
}
#code {
  font:
    700 2rem/48px ui-monospace,
    monospace;
  letter-spacing: 0.1em;
}
#code,
#admin-key {
  user-select: all;
}
.gate {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
  padding-block: 4px;
}
.gate img {
  border: 1px solid var(--color-divider);
  border-radius: 14px;
}
.gate > div {
  display: grid;
  flex: 1 1 14rem;
  gap: 4px;
}
h3 {
  font-size: 1rem;
}
