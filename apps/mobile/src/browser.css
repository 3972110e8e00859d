html,
body,
#root {
  height: 100%;
}
body {
  overflow: hidden;
  background: var(--page);
  scrollbar-color: var(--field-edge) transparent;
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
/* A phone's defaults, for elements.web.tsx. Within `:where` they give way to any class. */
:where(.box) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
  text-align: start;
}
:where(.words) {
  min-width: 0;
  max-width: 100%;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}
:where(.words > .words) {
  white-space: inherit;
}
:where(.one-line),
:where(.two-lines) {
  overflow: hidden;
  text-overflow: ellipsis;
}
:where(.one-line) {
  white-space: nowrap;
}
:where(.two-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
/* A row that cannot spill is skipped when it is out of sight. The margin is for the focus ring. */
@supports (overflow-clip-margin: 4px) {
  .line {
    contain: content;
    overflow-clip-margin: 4px;
  }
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
/* What Tab reaches scrolls clear of the tab bar and the floating button. */
:where(button) {
  scroll-margin-block: 8px 168px;
}
/* A text field shows its focus with its own edge and fill. */
:root :is(input, textarea, [tabindex="-1"]):focus-visible {
  outline: none;
}

input {
  text-overflow: ellipsis;
}
/* As on a phone, it grows with what is typed. */
textarea {
  field-sizing: content;
  max-height: 50vh;
}
select {
  appearance: none;
  cursor: pointer;
}
option {
  background: var(--card);
}
