.table-frame {
  margin-bottom: var(--blockGap);
  border: 1px solid var(--outlineVariant);
  border-radius: var(--blockRadius);
  overflow: auto hidden;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
}

caption,
th,
td {
  padding: 0.55em 0.8em;
}

th {
  background: var(--surfaceContainerLow);
  font-weight: 600;
}

th:not([align]) {
  text-align: start;
}

tr + tr,
thead + tbody {
  border-top: 1px solid var(--outlineVariant);
}

/* These can shrink to nothing, which would collapse their column. */
td .notice {
  min-width: 12em;
}
