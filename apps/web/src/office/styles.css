@import "../shared/base.css";
@source "./";

:focus-visible {
  outline: 2px solid var(--color-foreground);
  outline-offset: 2px;
}
main:focus-visible {
  outline: none;
}
a:not([class]) {
  font-weight: 600;
  text-decoration: underline;
  text-decoration-color: var(--color-outline);
  text-underline-offset: 3px;
}
a:not([class]):hover {
  text-decoration-thickness: 2px;
}
a:active {
  opacity: 0.6;
}
select {
  text-overflow: ellipsis;
}
:is(input:not([type="checkbox"]), select, textarea):focus-visible {
  outline-offset: -1px;
}
input {
  accent-color: var(--color-primary);
}
/* Every row has the same height whether or not it holds a button. */
td {
  height: 56px;
}

/* On a phone each row becomes a block, and each cell carries its column's title. */
@media screen and (max-width: 47.99rem) {
  thead,
  td:empty {
    display: none;
  }
  table,
  tbody,
  tr {
    display: block;
  }
  tr {
    padding-block: 12px;
  }
  td {
    display: block;
    height: auto;
    padding-block: 2px;
  }
  td[data-title]:not(:empty) {
    display: grid;
    grid-template-columns: 5.75rem minmax(0, 1fr);
    align-items: baseline;
    gap: 8px;
  }
  td[data-title]::before {
    content: attr(data-title);
    color: var(--color-muted-foreground);
  }
  td:first-child {
    font-size: 1rem;
    font-weight: 600;
  }
  td:first-child a {
    display: inline-block;
    padding-block: 10px;
    margin-block: -10px;
  }
}
