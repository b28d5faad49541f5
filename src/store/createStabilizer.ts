import { shallowEqual } from 'react-redux';

/** Returns a function that returns `value`, or its previous result if that is shallowly equal. */
export function createStabilizer() {
  let previousValue: unknown;
  return <Value>(value: Value): Value => {
    if (!shallowEqual(value, previousValue)) previousValue = value;
    return previousValue as Value;
  };
}
