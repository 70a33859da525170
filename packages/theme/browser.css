/* The tokens for a web page. In the app, Uniwind supplies what this file adds. */
@import "./tokens.css";

@custom-variant light (@media all);
/* Paper is always light. */
@custom-variant dark (@media screen and (prefers-color-scheme: dark));

/* Names the colours that follow the theme, so that Tailwind makes classes for them. */
@theme reference {
  --color-background: unset;
  --color-card: unset;
  --color-foreground: unset;
  --color-muted-foreground: unset;
  --color-primary: unset;
  --color-primary-foreground: unset;
  --color-muted: unset;
  --color-divider: unset;
  --color-outline: unset;
  --color-success: unset;
  --color-warning: unset;
  --color-info: unset;
  --color-danger: unset;
}
