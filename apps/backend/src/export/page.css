body {
  container-type: inline-size;
  max-width: 48rem;
  margin: 0 auto;
  padding: 1rem;
  overflow-wrap: anywhere;
}

h2 {
  margin: 2rem 0 0.5rem;
}

details {
  border-top: 1px solid var(--color-divider);
}

summary {
  padding: 0.75rem 0;
  cursor: pointer;
}

dl {
  display: grid;
  grid-template-columns: minmax(7rem, 1fr) 2fr;
  gap: 0.25rem 1rem;
  margin: 0 0 1rem;
}

/* Large text on a small phone leaves no room for a second column. */
@container (width < 16rem) {
  dl {
    display: block;
  }
}

dd dl {
  display: block;
}

dt {
  font-weight: 600;
}

dd {
  margin: 0;
}

dd span {
  white-space: pre-line;
}
