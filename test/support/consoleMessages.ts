import { format } from 'node:util';

const messages: string[] = [];

export function recordConsoleMessage(...values: unknown[]) {
  messages.push(format(...values));
}

/** Removes and returns the logged errors and warnings. Any that remain fail the test. */
export function takeConsoleMessages() {
  return messages.splice(0);
}
