html,
body,
#root {
  height: 100%;
}
body {
  overflow: hidden;
  background: var(--page);
}
#root {
  display: flex;
}
.dark {
  color-scheme: dark;
}
* {
  scrollbar-width: thin;
}
.scene {
  contain: strict;
}
/* Where it can, a browser skips a covered screen whole, rather than restyle each of its elements. */
.covered {
  content-visibility: hidden;
}
@supports not (content-visibility: hidden) {
  .covered {
    visibility: hidden;
  }
}
:root :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
/* A text field shows its focus with its own edge and fill. */
:root :is(input, textarea, [tabindex="-1"]):focus-visible {
  outline: none;
}

select {
  appearance: none;
  cursor: pointer;
}
option {
  background: var(--card);
}
