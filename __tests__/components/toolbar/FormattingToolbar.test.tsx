import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressControl,
  pressRow,
  renderApp,
} from '../../../test/renderApp';
import { TestDevice } from '../../../test/TestDevice';

jest.useFakeTimers();

async function reportToApp(editor, method, value) {
  await act(async () => editor.app.notify(method, value));
  await advanceTime();
}

async function editNote(formatState = {}, serviceOverrides = {}) {
  const launch = await renderApp(
    new TestDevice({ 'Notes/a.md': 'text' }),
    serviceOverrides,
  );
  await pressRow('a.md');
  await reportToApp(launch.editor, 'reportFocus', true);
  await reportToApp(launch.editor, 'reportFormatState', {
    context: 'text',
    activeCommands: [],
    disabledCommands: [],
    ...formatState,
  });
  return launch;
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

it('hides when the editor loses focus', async () => {
  const { editor } = await editNote();

  await reportToApp(editor, 'reportFocus', false);

  expect(queryButton('Undo')).toBeNull();
});

it.each([
  ['Bold', 'switch', 'toggleBold'],
  ['Numbered list', 'switch', 'toggleNumberedList'],
  ['Outdent', 'button', 'outdentLines'],
  ['Undo', 'button', 'undo'],
])('sends the command of %s', async (name, role, expectedCommand) => {
  const { editor } = await editNote();

  await pressControl(name, role);

  expect(editor.getLastArguments('runCommand')).toEqual([expectedCommand]);
});

it('shows the active format', async () => {
  await editNote({ activeCommands: ['toggleItalic'] });

  expect(screen.getByRole('switch', { checked: true })).toHaveAccessibleName(
    'Italic',
  );
});

it('disables a command that does not apply', async () => {
  await editNote({ disabledCommands: ['redo'] });

  expect(queryButton('Redo')).toBeDisabled();
});

it('takes focus from the editor for Hide keyboard', async () => {
  const { editor } = await editNote();

  await pressControl('Hide keyboard');

  expect(editor.getLastArguments('setFocus')).toEqual([false]);
});

it('offers the table commands in a table', async () => {
  const { editor } = await editNote({ context: 'table' });

  await pressControl('Insert row');
  await pressControl('Row below');

  expect(editor.getLastArguments('runCommand')).toEqual(['insertRowBelow']);
});

it('offers LaTeX symbols in math', async () => {
  const { editor } = await editNote({ context: 'math' });

  await pressControl('\\');

  expect(editor.getLastArguments('typeText')).toEqual(['\\']);
});

describe('the insert menu', () => {
  it('replaces the row', async () => {
    await editNote();

    await pressControl('Insert');

    expect(queryButton('Heading')).toBeNull();
  });

  it.each(['Table', 'Close menu'])('closes for %s', async name => {
    await editNote();
    await pressControl('Insert');

    await pressControl(name);

    expect(queryButton('Heading')).toBeOnTheScreen();
  });

  it.each([
    ['Photo', 'library'],
    ['Camera', 'camera'],
  ])('opens the picker for %s', async (name, expectedSource) => {
    const pickPhoto = jest.fn().mockResolvedValue({ status: 'cancelled' });
    await editNote({}, { photoPicker: { hasCamera: true, pickPhoto } });
    await pressControl('Insert');

    await pressControl(name);

    expect(pickPhoto).toHaveBeenCalledWith(expectedSource);
  });

  it('omits Camera on a device without one', async () => {
    await editNote({}, { photoPicker: { hasCamera: false } });

    await pressControl('Insert');

    expect(queryButton('Camera')).toBeNull();
  });
});
