@import "tailwindcss";
@import "uniwind";
@import "@cwc/theme/tokens.css" layer(theme);
