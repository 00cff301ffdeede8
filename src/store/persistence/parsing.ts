import * as v from 'valibot';

export function defineInteger(minimum: number, maximum = Number.MAX_SAFE_INTEGER) {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

/** Returns the validated value. Otherwise it throws an error that names the path, the expected and the actual value. */
export function parseValue<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Error(`${v.getDotPath(issue) ?? 'value'}: ${issue.message}`);
}
