@import "../shared/base.css";
@source "./";

/*
 * Text that changes during a roll call doesn't wrap, so that no row moves from under the thumb.
 * Where the text is so large that a line holds only a few words, reading it matters more.
 */
:root:not(.large-text) .one-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* With large text or the keyboard open, a pinned summary would leave no room for names. */
@media (min-height: 24em) {
  :root:not(.large-text) .pinned {
    position: sticky;
  }
}

/* Only the rows in view are laid out. */
.lazy-rows {
  content-visibility: auto;
}
