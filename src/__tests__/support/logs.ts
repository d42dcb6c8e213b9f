// Whatever is logged fails its test, unless the test has said that it causes failures.
let logged = [];
let causesFailures = false;

/** Lets `logFailure` report. React's and the libraries' warnings, which are strings, still fail. */
export function allowLoggedFailures() {
  causesFailures = true;
}

beforeEach(() => {
  [logged, causesFailures] = [[], false];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...words) => {
      if (!causesFailures || typeof words[0] === 'string') logged.push(words.join(' '));
    });
  }
});

afterEach(() => expect(logged).toEqual([]));
