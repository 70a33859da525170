/* Each entry imports this and names its own folder with @source, so it gets only its own classes. */
@import "tailwindcss" source(none);
@import "@cwc/theme/browser.css";
@source "./";

html {
  color-scheme: light dark;
}
body {
  background: var(--color-background);
  color: var(--color-foreground);
  overflow-wrap: break-word;
}
button {
  cursor: pointer;
  touch-action: manipulation;
}

@media print {
  html {
    color-scheme: light;
  }
  @page {
    margin: 14mm;
    /* This also displaces the browser's own footer, which would print the link and its secret. */
    @bottom-center {
      content: "Page " counter(page) " of " counter(pages);
      font: 9pt sans-serif;
    }
  }
}
