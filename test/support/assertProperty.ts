import * as fc from 'fast-check';

export function assertProperty<Values>(property: fc.IProperty<Values>) {
  fc.assert(property, { seed: 1987, numRuns: 200 });
}
