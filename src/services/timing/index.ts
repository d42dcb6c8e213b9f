const waiting: (() => void)[] = [];

/** Runs a task in the next turn, so that the display is never behind feedback or a write. */
export function afterDisplay(task: () => void): void {
  if (waiting.push(task) > 1) return;
  setTimeout(() => waiting.splice(0).forEach((run) => run()), 0);
}
