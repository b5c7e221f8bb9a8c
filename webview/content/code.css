.hljs-comment,
.hljs-quote,
.hljs-meta {
  color: var(--syntaxMarker);
}

.hljs-keyword,
.hljs-doctag,
.hljs-literal,
.hljs-name,
.hljs-selector-tag,
.hljs-template-tag,
.hljs-bullet {
  color: var(--syntaxKeyword);
}

.hljs-string,
.hljs-regexp,
.hljs-link,
.hljs-addition {
  color: var(--syntaxString);
}

.hljs-title,
.hljs-section,
.hljs-built_in,
.hljs-type,
.hljs-number,
.hljs-symbol,
.hljs-attr,
.hljs-attribute,
.hljs-variable,
.hljs-selector-class,
.hljs-selector-id {
  color: var(--primary);
}

.hljs-deletion {
  color: var(--error);
}

.hljs-subst {
  color: var(--onSurface);
}
