html {
  -webkit-tap-highlight-color: transparent;
}
main {
  gap: 0;
  padding-block: 12px 0;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
header > :first-child {
  flex: 1 1 9rem;
}
h1 {
  font-size: 1.25rem;
}
#actions {
  display: flex;
  gap: 8px;
}
#actions .button,
#hide-ticked {
  width: auto;
  min-height: 48px;
}
#problem {
  margin-top: 8px;
}
#roll {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding-bottom: 12px;
}

.summary {
  position: sticky;
  top: 0;
  z-index: 1;
  margin: 0 -16px;
  padding: 8px 16px;
  border-bottom: 1px solid var(--color-divider);
  background: var(--color-background);
}
#headline {
  font-size: 2rem;
  font-weight: 800;
  line-height: 1.15;
}
#headline[data-tone="danger"] {
  color: var(--color-danger);
}
#headline[data-tone="warning"] {
  color: var(--color-warning);
}
#headline[data-tone="success"] {
  color: var(--color-success);
}
#detail,
#age,
section > p {
  font-size: 0.875rem;
}
/* The same size when it turns red, so that no row moves from under the warden's thumb. */
#age {
  margin: 0 -16px 4px;
  padding: 2px 16px;
  color: var(--color-muted-foreground);
}
/* Solid in both themes: it has to be read in sunlight. */
#age.stale {
  background: #b91c1c;
  color: #fff;
  font-weight: 700;
}
#warnings {
  white-space: pre-line;
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
#search {
  flex: 1 1 8rem;
  min-width: 0;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--color-outline);
  border-radius: 14px;
  background: none;
  color: inherit;
  font: inherit;
}
#search::placeholder {
  color: var(--color-muted-foreground);
}

ul {
  margin: 4px -16px 0;
  padding: 0;
  list-style: none;
}
/* Chromium renumbers list items as each is hidden, which takes seconds over thousands. */
li {
  display: block;
}
li label {
  display: flex;
  align-items: center;
  gap: 16px;
  min-height: 64px;
  padding: 8px 16px;
  border-bottom: 1px solid var(--color-divider);
  touch-action: manipulation;
  user-select: none;
}
li label:active {
  background: var(--color-muted);
}
li.ticked label {
  background: var(--color-success-tint);
}
li input {
  flex: none;
  width: 40px;
  height: 40px;
  accent-color: var(--color-success);
  scroll-margin: 180px 0 96px;
}
li input:disabled {
  display: none;
}
li :is(b, small) {
  display: block;
}
li b {
  font-size: 1.25rem;
  line-height: 1.25;
}
li small {
  font-size: 0.9375rem;
  line-height: 1.35;
}
li .caution {
  color: var(--color-warning);
  font-weight: 600;
}

#start-bar {
  position: sticky;
  bottom: 0;
  margin: auto -16px -12px;
  padding: 12px 16px;
  background: var(--color-background);
}
#start {
  min-height: 64px;
  font-size: 1.25rem;
}
#hint {
  display: grid;
  place-items: center;
  min-height: 64px;
  font-weight: 600;
  text-align: center;
}
dialog {
  width: min(24rem, 100% - 32px);
  margin: auto;
  padding: 24px;
  border: 1px solid var(--color-divider);
  border-radius: 24px;
  background: var(--color-background);
  color: inherit;
}
dialog::backdrop {
  background: rgba(0, 0, 0, 0.6);
}
dialog form {
  display: grid;
  gap: 16px;
}
#really-end {
  color: var(--color-danger);
}

@media screen {
  /* Tall enough to scroll the title away, however few names a search leaves. */
  #roll {
    min-height: 100vh;
  }
  /* Only the rows in view are laid out. */
  li {
    content-visibility: auto;
    contain-intrinsic-height: auto 64px;
  }
  .print-only,
  .filtered-out {
    display: none;
  }
}
/* With large text or the keyboard open, pinned bars would leave no room for names. */
@media (max-height: 24em) {
  .summary {
    position: static;
  }
}
