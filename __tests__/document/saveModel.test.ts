import fc from 'fast-check';
import { advanceTimers } from '../../test/launchStore';
import { LibrarySimulation } from '../../test/LibrarySimulation';
import { silenceLoggedFailures } from '../../test/silenceLoggedFailures';

const FILE_INDEXES = [0, 1, 2];

jest.useFakeTimers();
silenceLoggedFailures();

/** Returns a weighted arbitrary of one `LibrarySimulation` call: the method's name, then its arguments. */
function defineStep(weight, method, ...argumentChoices) {
  return {
    weight,
    arbitrary: fc.tuple(
      fc.constant(method),
      ...argumentChoices.map(choices => fc.constantFrom(...choices)),
    ),
  };
}

const step = fc.oneof(
  defineStep(24, 'typeToken', [true, false]),
  defineStep(24, 'advanceTime', [5, 20, 400, 1010, 1025, 3000, 6000, 45_000]),
  defineStep(9, 'writeExternally', FILE_INDEXES),
  defineStep(
    9,
    'setWriteBehavior',
    ['normal', 'normal', 'failing', 'partial'],
    [0, 0, 300, 3000, 40_000],
  ),
  defineStep(6, 'openFile', FILE_INDEXES),
  defineStep(3, 'closeFile'),
  defineStep(3, 'retrySave'),
  defineStep(3, 'moveToBackground'),
  defineStep(6, 'moveToForeground'),
  defineStep(3, 'restartApp'),
  defineStep(2, 'crashEditor'),
  defineStep(3, 'renameFile', FILE_INDEXES),
  defineStep(1, 'deleteFile', FILE_INDEXES),
  defineStep(3, 'saveAsCopy'),
  defineStep(2, 'discardUnsavedFile'),
  defineStep(1, 'removeRoot'),
  defineStep(3, 'selectRoot'),
  defineStep(3, 'setAutosave', [true, false]),
  defineStep(4, 'answerPrompt', ['save', 'discard', 'cancel']),
);

it('loses no typed text and overwrites no external version in 1,000 random interleavings', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 50, size: 'max' }),
      async steps => {
        const simulation = new LibrarySimulation();
        await simulation.restartApp();

        for (const [method, ...args] of [
          ...steps,
          ['moveToBackground'],
          ['setWriteBehavior', 'normal', 0],
          ['advanceTime', 90_000],
        ]) {
          await simulation[method](...args);
          await advanceTimers();

          expect(simulation.findLostTokens()).toEqual([]);
        }
        expect(simulation.findUnsettledStates()).toEqual([]);
      },
    ),
    { numRuns: 1000 },
  );
}, 300_000);
