main {
  display: block;
  max-width: 50rem;
}
h2 {
  margin: 24px 0 8px;
  break-after: avoid;
}
table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}
tr {
  break-inside: avoid;
}
th,
td {
  padding: 6px 12px 6px 0;
  border-bottom: 1px solid var(--color-border);
  text-align: left;
  vertical-align: top;
}
tbody th {
  font-weight: inherit;
}

@media print {
  body,
  .muted {
    background: white;
    color: black;
    font-size: 10pt;
  }
}
