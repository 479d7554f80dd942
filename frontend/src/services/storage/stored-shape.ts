/*
 * Checks what is read back from the device. It runs before the first screen, which is why it does
 * without the contract's schemas and the library that they need.
 */

type Primitive = 'string' | 'number' | 'boolean';

/**
 * What a value must at least hold, such as `{ id: 'string', tags: ['string'], note: 'string?' }`.
 * A `?` allows null and absence, and a function decides for itself.
 */
export type Shape =
  | Primitive
  | `${Primitive}?`
  | ((value: unknown) => boolean)
  | readonly [Shape]
  | { readonly [field: string]: Shape };

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isOneOf(values: readonly unknown[]): Shape {
  return (value) => values.includes(value);
}

export function hasShape<Value>(value: unknown, shape: Shape): value is Value {
  if (typeof shape === 'function') return shape(value);
  if (typeof shape === 'string') {
    const isAbsent = value === undefined || value === null;
    return isAbsent ? shape.endsWith('?') : shape.startsWith(typeof value);
  }
  if (Array.isArray(shape)) {
    return Array.isArray(value) && value.every((item) => hasShape(item, shape[0]));
  }
  return (
    isRecord(value) && Object.entries(shape).every(([name, field]) => hasShape(value[name], field))
  );
}

/** Undefined when the text is missing, is not JSON, or has another shape. */
export function parseStored<Value>(json: string | null, shape: Shape): Value | undefined {
  try {
    const value: unknown = JSON.parse(json ?? '');
    return hasShape<Value>(value, shape) ? value : undefined;
  } catch {
    return undefined;
  }
}
