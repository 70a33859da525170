main {
  max-width: 26rem;
  min-height: 100dvh;
  padding-top: 32px;
}
section,
form,
#employers {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
h1,
section > p,
form > .muted {
  text-align: center;
}
h1:focus {
  outline: none;
}
.logo {
  align-self: center;
  width: 64px;
  height: 64px;
  border-radius: 14px;
  background: var(--color-primary);
  color: var(--color-primary-foreground);
}
.logo svg {
  display: block;
  width: 100%;
  height: 100%;
}
label {
  margin: 4px 0 -6px;
  font-size: 0.875rem;
  font-weight: 600;
}
input {
  width: 100%;
  min-height: 56px;
  padding: 0 16px;
  border: 1px solid var(--color-outline);
  border-radius: 14px;
  background: transparent;
  color: inherit;
  font: inherit;
}
input:focus {
  outline: 2px solid var(--color-foreground);
  outline-offset: -1px;
}
input[aria-invalid="true"] {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}
#code {
  min-height: 68px;
  font-size: 2rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.25em;
  text-align: center;
}
section > [role="alert"],
[role="alert"] {
  color: var(--color-danger);
  font-size: 0.875rem;
  text-align: left;
}
[role="alert"]:empty {
  display: none;
}
.button.quiet {
  min-height: 48px;
  margin-top: auto;
  background: none;
  color: var(--color-muted-foreground);
}
