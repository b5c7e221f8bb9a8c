import fc from 'fast-check';
import { advanceTimers } from '../../test/launchStore';
import { SaveSimulation, SIMULATED_URIS } from '../../test/SaveSimulation';

jest.useFakeTimers();

/** Returns a weighted arbitrary of one `SaveSimulation` call: the method's name, then its arguments. */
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
  defineStep(8, 'typeToken', [true, false]),
  defineStep(8, 'advanceTime', [5, 20, 400, 1010, 1025, 3000, 6000, 45_000]),
  defineStep(3, 'writeExternally', SIMULATED_URIS),
  defineStep(
    3,
    'setWriteBehavior',
    ['normal', 'normal', 'failing', 'partial'],
    [0, 0, 300, 3000, 40_000],
  ),
  defineStep(2, 'openFile', SIMULATED_URIS),
  defineStep(1, 'closeFile'),
  defineStep(1, 'retrySave'),
  defineStep(1, 'moveToBackground'),
  defineStep(2, 'moveToForeground'),
  defineStep(1, 'restartApp'),
);

it('loses no typed text and overwrites no external version in 1,000 random interleavings', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 50, size: 'max' }),
      async steps => {
        const simulation = new SaveSimulation();
        await simulation.restartApp();

        for (const [method, ...args] of [
          ...steps,
          ['moveToBackground'],
          ['advanceTime', 90_000],
        ]) {
          await simulation[method](...args);
          await advanceTimers();

          expect([
            ...simulation.findLostTokens(),
            ...simulation.overwrittenTokens,
          ]).toEqual([]);
        }
      },
    ),
    { numRuns: 1000 },
  );
}, 300_000);
