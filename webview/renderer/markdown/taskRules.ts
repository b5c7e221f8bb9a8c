import type { MarkdownIt, StateCore } from 'markdown-it';

const TASK_MARKER = /^\[([ xX])\](?:\s+|$)/;

function convertTaskMarkers(state: StateCore): void {
  state.tokens = state.tokens.flatMap((token, index, tokens) => {
    const item = tokens[index - 2];
    const marker =
      item?.type === 'list_item_open' &&
      tokens[index - 1]?.type === 'paragraph_open' &&
      TASK_MARKER.exec(token.content);
    if (!marker || !token.map) {
      return token;
    }
    const isChecked = marker[1] !== ' ';
    item.attrSet('class', isChecked ? 'task task-checked' : 'task');
    token.content = token.content.slice(marker[0].length);

    const checkbox = new state.Token('checkbox', 'input', 0);
    checkbox.attrs = [
      ['type', 'checkbox'],
      ['aria-label', token.content || 'Task'],
      ['data-task-line', token.map[0]],
    ];
    if (isChecked) {
      checkbox.attrSet('checked', '');
    }
    return [checkbox, token];
  });
}

export function addTaskRules(parser: MarkdownIt): void {
  // After the inline rules, "[x]" could already be a reference link.
  parser.core.ruler.before('inline', 'tasks', convertTaskMarkers);
}
