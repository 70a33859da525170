html {
  scroll-padding: 160px 0 96px;
  -webkit-tap-highlight-color: transparent;
}
main {
  gap: 8px;
  padding-top: 16px;
}
#site {
  font-size: 1.125rem;
}
#roll {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.summary {
  position: sticky;
  top: 0;
  z-index: 1;
  margin: 0 -16px;
  padding: 8px 16px;
  border-bottom: 1px solid var(--divider);
  background: var(--background);
}
#headline {
  font-size: 2.25rem;
  font-weight: 800;
  line-height: 1.15;
}
#headline[data-tone="danger"] {
  color: var(--danger);
}
#headline[data-tone="warning"] {
  color: var(--warning);
}
#headline[data-tone="success"] {
  color: var(--success);
}
#age {
  color: var(--muted-foreground);
}
/* Solid in both themes: it has to be read in sunlight. */
#age.stale {
  margin: 8px -16px -9px;
  padding: 8px 16px;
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
#hide-ticked {
  width: auto;
}
#search {
  flex: 1 1 8rem;
  min-width: 0;
  min-height: 56px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: none;
  color: inherit;
  font: inherit;
}
#search::placeholder {
  color: var(--muted-foreground);
}

ul {
  margin: 4px -16px 0;
  padding: 0;
  list-style: none;
}
li label {
  display: flex;
  align-items: center;
  gap: 16px;
  min-height: 72px;
  padding: 8px 16px;
  border-bottom: 1px solid var(--divider);
  touch-action: manipulation;
  user-select: none;
}
li label:active {
  background: var(--muted);
}
li.ticked label {
  background: var(--success-tint);
}
li input {
  flex: none;
  width: 40px;
  height: 40px;
  accent-color: var(--success);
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
  color: var(--warning);
  font-weight: 600;
}

#start-bar {
  position: sticky;
  bottom: 0;
  margin: 0 -16px;
  padding: 12px 16px;
  background: var(--background);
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
  border: 1px solid var(--divider);
  border-radius: 24px;
  background: var(--background);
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
  color: var(--danger);
}

@media screen {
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
@media print {
  @page {
    margin: 14mm;
  }
  .screen-only {
    display: none;
  }
  main {
    max-width: none;
    padding: 0;
  }
  .summary {
    position: static;
    margin: 0;
    padding: 0 0 8px;
  }
  h2,
  h2 + p {
    break-after: avoid;
  }
  ul {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 0 8mm;
    margin-inline: 0;
  }
  li {
    break-inside: avoid;
  }
  li label,
  li.ticked label {
    height: 100%;
    min-height: 0;
    padding: 4px 0;
    background: none;
  }
  li input,
  li input:disabled {
    display: block;
    width: 7mm;
    height: 7mm;
    border: 1.5px solid #000;
    color: #000;
    font: 700 5.5mm/6mm system-ui;
    text-align: center;
    appearance: none;
  }
  li input:checked::before {
    content: "✓";
  }
  li b {
    font-size: 12pt;
  }
  li small {
    font-size: 9pt;
  }
}
