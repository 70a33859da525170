@media print {
  @page {
    margin: 14mm;
    /* This also displaces the browser's own footer, which would print the link and its secret. */
    @bottom-center {
      content: "Fire roll call, page " counter(page) " of " counter(pages);
      font: 9pt sans-serif;
    }
  }
  .screen-only {
    display: none !important;
  }
  #roll {
    display: block;
  }
  section {
    margin-block: 4mm;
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
    columns: 3;
    column-gap: 5mm;
    margin-inline: 0;
  }
  li {
    break-inside: avoid;
  }
  li label,
  li.ticked label {
    gap: 2mm;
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
    font-size: 11pt;
  }
  li small {
    font-size: 8.5pt;
  }
}
