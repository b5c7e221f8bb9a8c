import { matchInlineMath } from '../../../webview/content/mathSyntax';

it.each([
  ['$x^2$', 'x^2', false],
  ['the $n$th term', 'n', false],
  ['$5 + \\$x$', '5 + \\$x', false],
  ['$`a b`$', 'a b', false],
  ['so $$ a $$ holds', ' a ', true],
])('finds the formula in %j', (text, source, isDisplay) => {
  expect(matchInlineMath(text, text.indexOf('$'))).toMatchObject({
    source,
    isDisplay,
  });
});

it.each([
  '$5 or $6',
  '$5-$10',
  '5$/6$',
  '$ x $',
  '$HOME/$USER',
  '$5 for `a$b`',
  '$$$',
])('leaves %j as text', text => {
  expect(matchInlineMath(text, text.indexOf('$'))).toBeNull();
});
