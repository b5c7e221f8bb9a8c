ul,
ol {
  --itemGap: 0.25rem;

  margin: 0 0 var(--blockGap);
  padding-inline-start: 2em;
}

/* Room for item numbers of three digits or more. */
.chunk > ol {
  padding-inline-start: max(2em, var(--digitCount, 2) * 1ch + 0.75em);
}

.footnote > ol {
  padding-inline-start: calc(var(--digitCount) * 1ch + 0.6em);
}

li,
li > p:last-of-type,
.continued > :is(ul, ol) {
  margin-bottom: var(--itemGap);
}

li > :is(ul, ol) {
  margin: var(--itemGap) 0 0;
}

/* Full indentation would leave no width for the text. */
li li li li :is(ul, ol) {
  padding-inline-start: 0.75em;
}

li li li li li li li li li li :is(ul, ol) {
  padding-inline-start: 0;
}

li::marker {
  color: var(--onSurfaceVariant);
}

.task {
  --itemGap: 0.5rem;

  list-style: none;
}

.task,
.task li {
  color: var(--onSurface);
}

li.task.task-checked {
  color: var(--onSurfaceVariant);
}

input {
  position: relative;
  box-sizing: border-box;
  width: 1.25em;
  height: 1.25em;
  margin: 0;
  border: 2px solid var(--outline);
  border-radius: 0.375em;
  background: none;
  font: inherit;
  vertical-align: -0.25em;
  appearance: none;
}

input[data-task-line] {
  margin-inline: -2em 0.75em;
}

/* A numbered task keeps its number. */
ol > .task {
  list-style: inherit;
}

ol > .task > input,
ol > .task > p > input {
  margin-inline: 0 0.5em;
}

input:checked {
  border-color: var(--primary);
  background: var(--primary);
}

input:checked::before {
  content: '';
  position: absolute;
  inset: 0;
  background: var(--onPrimary);
  mask: var(--checkIcon) center / 88% no-repeat;
}
