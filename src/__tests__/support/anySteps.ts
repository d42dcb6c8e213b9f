import * as fc from 'fast-check';

const joined = (step, maxLength) =>
  fc.array(step, { maxLength, size: 'max' }).map((steps) => steps.join(''));

/** Any run of keys, written as `run` takes them. */
export const anyKeys = joined(
  fc.constantFrom(...'00123456789.+-*/%=<HC', '999999999999999*', '.00000000000001*'),
  40
);

/** Keys mixed with corrections, recalls and Bring back. */
export const anySteps = joined(
  fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...'0123.+-*/+*%==<', '7+', '4*', '999999999999999*') },
    fc.constantFrom(
      ...'HCB',
      ...'c(1) c(2) c(3) a(1) a(2) x(1) x(2) r(1/4) r(-7) r(2/3)'.split(' ')
    )
  ),
  40
);
