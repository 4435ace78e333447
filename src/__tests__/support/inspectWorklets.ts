import { Skia } from '@shopify/react-native-skia';
import { isSharedValue } from 'react-native-reanimated';
import { isWorkletFunction } from 'react-native-worklets';

/** On a device, shared values, `Skia` and its class instances cross threads by reference. */
function isCopiedToUiThread(value) {
  if (typeof value !== 'object' || value === null) return false;
  if (value === Skia || isSharedValue(value)) return false;
  return Array.isArray(value) || Object.getPrototypeOf(value) === Object.prototype;
}

/**
 * Walks everything that the `roots` capture. Returns the names of the worklets reached, and a fault
 * for each value that the UI thread of a device could not use: a plain function, or `undefined`,
 * which a worklet captures in place of a function or constant that is defined after it.
 */
export function inspectWorklets(roots) {
  const faults = new Set();
  const workletNames = new Set();
  const visitedValues = new Set();

  function visitValue(value, path) {
    if (visitedValues.has(value)) return;
    visitedValues.add(value);

    if (isCopiedToUiThread(value)) {
      for (const [key, child] of Object.entries(value)) visitValue(child, `${path}.${key}`);
    } else if (isWorkletFunction(value)) {
      workletNames.add(value.name);
      for (const [name, capturedValue] of Object.entries(value.__closure)) {
        if (capturedValue === undefined) faults.add(`${path} > ${name} is undefined`);
        else visitValue(capturedValue, `${path} > ${name}`);
      }
    } else if (typeof value === 'function') {
      faults.add(`${path} is not a worklet`);
    }
  }

  for (const root of roots) visitValue(root, root?.name || 'anonymous');
  return { faults: [...faults], workletNames: [...workletNames] };
}
